import axios from 'axios';

/**
 * An axios instance whose GET requests the dev daemon carries out. They follow
 * the rules as on a phone, and CORS does not limit their headers. Only the URL
 * and headers are rewritten, so `timeout`, `signal` and `onDownloadProgress`
 * are those of axios's own adapter.
 * @param {import('./postToDaemon').DaemonEndpoint} endpoint
 * @returns {import('axios').AxiosInstance}
 */
export function createDaemonHttp({ url, token }) {
  // On Node, axios would otherwise follow the http_proxy environment variable.
  const http = axios.create({ proxy: false });

  http.interceptors.request.use(config => {
    const query = new URLSearchParams({
      token,
      url: http.getUri(config),
      headers: JSON.stringify(config.headers.toJSON(true)),
    });
    config.headers.clear();
    return { ...config, url: `${url}/fetch?${query}`, params: undefined };
  });
  return http;
}
