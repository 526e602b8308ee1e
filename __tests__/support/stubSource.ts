import { createTestBars } from './series';

export const refuseRequest = () => Promise.reject(new Error('refused'));

/** A QuoteSource of current bars. `responders` maps a symbol to a function that answers instead. */
export function createStubSource(responders = {}, endDate) {
  const requestedSymbols = [];
  async function requestBars(symbol) {
    requestedSymbols.push(symbol);
    const bars = createTestBars(symbol === '2YY' ? 'fallback' : symbol, undefined, endDate);
    return responders[symbol] ? responders[symbol](bars) : bars;
  }
  return { getDailyBars: requestBars, getYield: requestBars, requestedSymbols };
}
