import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { matchLanguage } from '@/lib/i18n/matchLanguage';
import { createSeriesRepository } from '@/services/quotes/seriesRepository';
import type { Services } from '@/services/Services';
import { readRecord, writeRecord, type RecordKey } from '@/services/storage/records';
import { createEntitlementActions, entitlementSchema } from './entitlement';
import { createSettingsSchema } from './settings';
import { createToastStore } from './toast';

export type Stores = ReturnType<typeof createStores>;

/** Reads every stored record synchronously, so that the first frame shows the saved state. */
export function createStores({ storage, clock, billing, config, languageTags }: Services) {
  const toast = createToastStore();

  function reportWriteError() {
    toast.getState().showToast({ messageKey: 'states.saveFailed', tone: 'negative' });
  }

  function createPersistedStore<State>(
    key: RecordKey,
    schema: z.ZodType<State, z.ZodTypeDef, unknown>,
  ) {
    const store = createStore<State>(() => readRecord(storage, key, schema) ?? schema.parse({}));
    store.subscribe((state) => {
      try {
        writeRecord(storage, key, state);
      } catch {
        reportWriteError();
      }
    });
    return store;
  }

  const entitlement = createPersistedStore('entitlement', entitlementSchema);
  return {
    toast,
    settings: createPersistedStore('settings', createSettingsSchema(matchLanguage(languageTags))),
    entitlement,
    entitlementActions: createEntitlementActions(entitlement, billing, clock),
    series: createSeriesRepository({
      storage,
      clock,
      fallbackSymbol: config.fallback.symbol,
      onWriteError: reportWriteError,
    }),
  };
}
