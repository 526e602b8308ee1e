import type { AppLocale } from '@/lib/i18n/createLocale';
import { createRequiredContext } from './createRequiredContext';

export const [LocaleContext, useLocale] = createRequiredContext<AppLocale>('LocaleContext');
