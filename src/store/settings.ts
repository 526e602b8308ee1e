import { z } from 'zod';
import { CHART_RANGES } from '@/constants/rules';
import { isLanguage, type Language } from '@/lib/i18n/languages';
import { timestampSchema } from '@/services/storage/records';

export const THEMES = ['system', 'light', 'dark'] as const;

/** An absent or invalid field takes its default, and the other fields are kept. */
export function createSettingsSchema(deviceLanguage: Language) {
  return z.object({
    theme: z.enum(THEMES).catch('system'),
    language: z.custom<Language>(isLanguage).catch(deviceLanguage),
    disclaimerAcceptedAt: timestampSchema.nullable().catch(null),
    defaultRange: z.enum(CHART_RANGES).catch('3M'),
  });
}

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;
