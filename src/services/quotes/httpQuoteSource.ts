import { getErrorMessage } from '@/lib/errors';
import type { Clock } from '@/services/clock';
import { downloadText } from './downloadText';
import { parseResponse } from './parseResponse';
import type { QuoteSource } from './QuoteSource';

/** The live adapter for the format in docs/endpoint.md. `baseUrl` comes from `parseConfig`. */
export function createHttpQuoteSource(baseUrl: string, clock: Clock): QuoteSource {
  async function requestBars(
    directory: 'bars' | 'yields',
    symbol: string,
    params: Record<string, number>,
  ) {
    const url = `${baseUrl}/${directory}/${encodeURIComponent(symbol)}.json`;
    // `timestamp` defeats the HTTP caches of iOS and Android.
    const body = await downloadText(url, { ...params, timestamp: clock.getTime() }).catch(
      (error: unknown) => {
        throw new Error(`request failed for symbol ${symbol}: ${getErrorMessage(error)}`);
      },
    );
    return parseResponse(symbol, body);
  }

  return {
    getDailyBars: (symbol, sessions) => requestBars('bars', symbol, { sessions }),
    getYield: (tenor) => requestBars('yields', tenor, {}),
  };
}
