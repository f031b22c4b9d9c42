import { MAX_INPUT_MEGABYTES } from '../../src/utils/limits';

// React Native's own XMLHttpRequest runs; only the native module is replaced.
const mockListeners = new Map();
const mockNetworking = {
  addListener(eventName, listener) {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  },
  sendRequest: jest.fn(),
  abortRequest: jest.fn(),
};
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: mockNetworking,
}));

// axios looks for XMLHttpRequest while it loads, so these cannot be imports.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createHttpClient } = require('../../src/device/http');
const { downloadText } = require('../../src/store/downloadText');

const REQUEST_ID = 1;

function emitNativeEvent(eventName, ...values) {
  mockListeners.get(eventName)?.([REQUEST_ID, ...values]);
}

/** Android reports 0 bytes loaded, and no total for a chunked or gzip body. */
function emitChunk(text) {
  emitNativeEvent('didReceiveNetworkIncrementalData', text, 0, -1);
}

/** Resolves once the response's headers have arrived. */
async function startDownload(subscriptionUrl) {
  const sentRequest = new Promise(resolve => {
    mockNetworking.sendRequest.mockImplementation((...values) => {
      const [, , url, headers, , , , , setRequestId] = values;
      setRequestId(REQUEST_ID);
      resolve({ url, authorization: headers.authorization });
    });
  });
  const device = {
    http: createHttpClient(),
    system: { getAppInfo: () => ({ version: '1.0.0' }) },
  };
  const download = downloadText(device, subscriptionUrl);
  const request = await sentRequest;
  emitNativeEvent('didReceiveNetworkResponse', 200, {}, request.url);
  return { download, request };
}

async function completeDownload(subscriptionUrl, chunks = []) {
  const { download, request } = await startDownload(subscriptionUrl);
  chunks.forEach(emitChunk);
  emitNativeEvent('didCompleteNetworkResponse', null, false);
  return { request, text: (await download).text };
}

describe("Android's HTTP client", () => {
  test('returns the text of a chunked response', async () => {
    const { text } = await completeDownload('https://sub.test/', ['a', 'b']);

    expect(text).toBe('ab');
  });

  test('aborts a response without a length at the size limit', async () => {
    const { download } = await startDownload('https://sub.test/');

    Array(MAX_INPUT_MEGABYTES + 1)
      .fill('x'.repeat(1024 * 1024))
      .forEach(emitChunk);

    await expect(download).rejects.toMatchObject({
      code: 'errors.download.limit',
    });
    expect(mockNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });

  test.each([
    ['ana:p%40ss', 'ana:p@ss'],
    ['token', 'token:'],
  ])('sends the user info %s as a header', async (userInfo, credentials) => {
    const { request } = await completeDownload(`https://${userInfo}@sub.test/`);

    expect(request).toEqual({
      url: 'https://sub.test/',
      authorization: `Basic ${Buffer.from(credentials).toString('base64')}`,
    });
  });

  test('does not read an @ in the query as user info', async () => {
    const url = 'https://sub.test?user=ana@mail.test';

    const { request } = await completeDownload(url);

    expect(request).toEqual({ url, authorization: undefined });
  });
});
