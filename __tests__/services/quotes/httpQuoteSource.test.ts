import { gzipSync } from 'node:zlib';
import { createHttpQuoteSource } from '@/services/quotes/httpQuoteSource';
import { startServer } from '../../support/loopbackServer';

const BODY = JSON.stringify({ source: 'Test', bars: [{ date: '2026-10-13', close: 5.21 }] });
const clock = { getTime: () => 1_791_932_400_000 };

async function startSource(sendResponse = (response) => response.end(BODY)) {
  const { baseUrl, requests } = await startServer((_, response) => sendResponse(response));
  return { source: createHttpQuoteSource(baseUrl, clock), requests };
}

test('getDailyBars requests the documented URL', async () => {
  const { source, requests } = await startSource();

  await source.getDailyBars('SPY', 300);

  expect(requests[0].url).toBe('/bars/SPY.json?sessions=300&timestamp=1791932400000');
});

test('getYield requests the documented URL', async () => {
  const { source, requests } = await startSource();

  await source.getYield('10Y');

  expect(requests[0].url).toBe('/yields/10Y.json?timestamp=1791932400000');
});

test('a response becomes bars with their symbol and source', async () => {
  const { source } = await startSource();

  expect(await source.getYield('10Y')).toEqual([
    { symbol: '10Y', date: '2026-10-13', close: 5.21, source: 'Test' },
  ]);
});

test('a gzip response is read', async () => {
  const { source } = await startSource((response) =>
    response.setHeader('content-encoding', 'gzip').end(gzipSync(BODY)),
  );

  expect(await source.getYield('10Y')).toHaveLength(1);
});

test('a cookie is never sent back', async () => {
  const { source, requests } = await startSource((response) =>
    response.setHeader('set-cookie', 'id=1').end(BODY),
  );

  await source.getYield('10Y');
  await source.getYield('10Y');

  expect(requests[1].headers).not.toHaveProperty('cookie');
});

test('a non-2xx status fails with the symbol and the status', async () => {
  const { source } = await startSource((response) => response.writeHead(503).end(BODY));

  await expect(source.getYield('2Y')).rejects.toThrow(/symbol 2Y.*503/);
});

test('a dropped connection is not retried', async () => {
  const { source, requests } = await startSource((response) => response.destroy());

  await expect(source.getYield('2Y')).rejects.toThrow('request failed for symbol 2Y');
  expect(requests).toHaveLength(1);
});

test('a body over 2 MB is refused before it ends', async () => {
  const { source } = await startSource((response) => response.write(' '.repeat(3_000_000)));

  await expect(source.getYield('2Y')).rejects.toThrow('2097152');
});

describe('the 10-second timeout', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  /** Requests a body that receives one byte each second for `seconds`, and then completes. */
  async function requestSlowBody(seconds) {
    const { source } = await startSource(async (response) => {
      for (let second = 0; second < seconds; second += 1) {
        await new Promise((resolve) => response.write(' ', resolve));
        await jest.advanceTimersByTimeAsync(1000);
      }
      response.end(BODY);
    });
    return source.getYield('10Y');
  }

  test('allows a body that streams for 9 seconds', async () => {
    expect(await requestSlowBody(9)).toHaveLength(1);
  });

  test('aborts a body that streams for 10 seconds, although it is never idle', async () => {
    await expect(requestSlowBody(10)).rejects.toThrow(
      'symbol 10Y: timeout: no complete body within 10000 ms',
    );
  });

  test('aborts a request that gets no response', async () => {
    const { source } = await startSource(() => jest.advanceTimersByTime(10_000));

    await expect(source.getYield('10Y')).rejects.toThrow('timeout');
  });
});
