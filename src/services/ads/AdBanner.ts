import type { ComponentType } from 'react';

export interface AdBannerProps {
  onLoad: () => void;
  onError: () => void;
}

/** Requests an ad on mount, sizes itself, and reports the outcome through its props. */
export type AdBanner = ComponentType<AdBannerProps>;
