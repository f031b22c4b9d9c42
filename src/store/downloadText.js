import { assertInputSize } from '../formats/inputLimit';
import { AppError } from '../utils/AppError';
import { MAX_INPUT_BYTES, MAX_INPUT_MEGABYTES } from '../utils/limits';

const DOWNLOAD_TIMEOUT_MS = 15_000;

function toDownloadError(error) {
  const status = error.response?.status;
  return status >= 300
    ? new AppError('errors.download.status', { status })
    : new AppError('errors.download.network');
}

/**
 * Downloads a subscription, rule config or rule list.
 * @param {import('../types/device').Device} device
 * @returns {Promise<{text: string, headers: Object<string, string>}>} with lower-case header names
 * @throws {AppError} which never contains `url`
 */
export async function downloadText(
  device,
  url,
  { headers = {}, timeoutMs = DOWNLOAD_TIMEOUT_MS } = {},
) {
  const controller = new AbortController();
  let abortError = null;

  function abortDownload(code, values) {
    abortError = new AppError(code, values);
    controller.abort();
  }

  // One deadline covers the whole transfer, including a body that stalls.
  const timer = setTimeout(
    () =>
      abortDownload('errors.download.timeout', { seconds: timeoutMs / 1000 }),
    timeoutMs,
  );
  let response;
  try {
    response = await device.http.get(url, {
      headers: {
        Accept: '*/*',
        'Cache-Control': 'no-store',
        'User-Agent': `Wayfork/${device.system.getAppInfo().version}`,
        ...headers,
      },
      responseType: 'text',
      signal: controller.signal,
      withCredentials: false,
      // React Native's adapter ignores maxContentLength.
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_INPUT_BYTES) {
          abortDownload('errors.download.limit', {
            megabytes: MAX_INPUT_MEGABYTES,
          });
        }
      },
    });
  } catch (error) {
    throw abortError ?? toDownloadError(error);
  } finally {
    clearTimeout(timer);
  }
  if (abortError) {
    throw abortError;
  }
  // Progress events count compressed bytes on some adapters.
  assertInputSize(response.data);
  return { text: response.data, headers: { ...response.headers } };
}
