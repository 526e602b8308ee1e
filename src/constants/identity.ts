export const APP_NAME = 'Afterbell';

/** The non-consumable store product that removes ads. */
export const PRO_PRODUCT_ID = 'afterbell.pro';
