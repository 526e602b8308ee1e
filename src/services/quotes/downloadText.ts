import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from './QuoteSource';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

/** Downloads `url`, and rejects unless a 2xx response completes within the time and size limits. */
export async function downloadText(url: string, params: Record<string, number>): Promise<string> {
  const controller = new AbortController();
  // React Native's AbortSignal has no `reason`.
  let abortReason: Error | undefined;
  function abortRequest(reason: Error) {
    abortReason = reason;
    controller.abort();
  }

  // axios's own `timeout` counts idle time on iOS, so a slow body would never trigger it.
  const timer = setTimeout(() => {
    abortRequest(new Error(`timeout: no complete body within ${REQUEST_TIMEOUT_MS} ms`));
  }, REQUEST_TIMEOUT_MS);

  try {
    const { data } = await axios.get<string>(url, {
      params,
      responseType: 'text',
      withCredentials: false,
      signal: controller.signal,
      // axios applies `maxContentLength` in Node only. On phones, progress events apply the limit.
      maxContentLength: MAX_BODY_BYTES,
      onDownloadProgress: ({ loaded, total = 0 }) => {
        const byteCount = Math.max(loaded, total);
        if (byteCount > MAX_BODY_BYTES) abortRequest(createSizeError(byteCount));
      },
    });
    // Progress events are throttled, so a fast download can finish between two of them.
    if (data.length > MAX_BODY_BYTES) throw createSizeError(data.length);
    return data;
  } catch (error) {
    throw abortReason ?? error;
  } finally {
    clearTimeout(timer);
  }
}

function createSizeError(byteCount: number): Error {
  return new Error(`body must be at most ${MAX_BODY_BYTES} bytes, received ${byteCount}`);
}
