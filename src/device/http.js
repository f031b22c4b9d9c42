import axios from 'axios';
import { encode as encodeBase64 } from 'js-base64';
import { decodePercent } from '../formats/encodings';

const USER_INFO = /^(https?:\/\/)([^/?#]+)@/i;

/** Android's HTTP client ignores the `user:password@` of a URL. */
function moveUserInfoToHeader(config) {
  const userInfo = USER_INFO.exec(config.url)?.[2];
  if (!userInfo) {
    return config;
  }
  const credentials = userInfo.includes(':') ? userInfo : `${userInfo}:`;
  config.headers.setAuthorization(
    `Basic ${encodeBase64(decodePercent(credentials))}`,
  );
  return { ...config, url: config.url.replace(USER_INFO, '$1') };
}

/**
 * On Android, React Native reports `loaded` as 0 throughout a text response.
 * The length of the text so far is a lower bound of its byte count.
 */
function correctTextProgress(config) {
  const { onDownloadProgress, responseType } = config;
  if (!onDownloadProgress || responseType !== 'text') {
    return config;
  }
  return {
    ...config,
    onDownloadProgress: progress =>
      onDownloadProgress({
        ...progress,
        loaded: progress.event.target.responseText.length,
      }),
  };
}

/** @returns {import('axios').AxiosInstance} */
export function createHttpClient() {
  const http = axios.create({ adapter: 'xhr' });
  http.interceptors.request.use(moveUserInfoToHeader);
  http.interceptors.request.use(correctTextProgress);
  return http;
}
