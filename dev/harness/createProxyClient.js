import dgram from 'node:dgram';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';
import tls from 'node:tls';
import { URL, urlToHttpOptions } from 'node:url';
import { SocksClient } from 'socks';

const REQUEST_TIMEOUT_MS = 20_000;
const DATAGRAM_TIMEOUT_MS = 5000;

/**
 * @typedef {Object} RequestOptions
 * @prop {string} [method]
 * @prop {Object<string, string>} [headers]
 * @prop {string|Buffer} [body]
 * @prop {string} [appPackage] - the app that the request appears to come from
 * @prop {number} [timeoutMs] - the longest wait for the response's headers
 */

/**
 * Plays a phone's apps by sending traffic into the dev daemon's proxy port.
 * Each request uses a new connection, and no name is resolved here.
 * @param {{proxyAddress: string, caPath: string}} options
 */
export function createProxyClient({ proxyAddress, caPath }) {
  const ca = fs.readFileSync(caPath);
  const [proxyHost, proxyPort] = proxyAddress.split(':');

  async function connectToProxy(command, destination, appPackage) {
    const login = appPackage && { userId: appPackage, password: 'unused' };
    const client = new SocksClient({
      proxy: { type: 5, host: proxyHost, port: Number(proxyPort), ...login },
      command,
      destination,
      timeout: REQUEST_TIMEOUT_MS,
      set_tcp_nodelay: true,
    });
    client.connect();
    const [connection] = await once(client, 'established');
    return connection;
  }

  /** @returns {Promise<http.IncomingMessage>} */
  async function sendRequest(url, options = {}) {
    const { method, headers, body, appPackage } = options;
    const { timeoutMs = REQUEST_TIMEOUT_MS } = options;
    const parsedUrl = new URL(url);
    const { hostname: host, port, path } = urlToHttpOptions(parsedUrl);
    const isHttps = parsedUrl.protocol === 'https:';
    const { socket } = await connectToProxy(
      'connect',
      { host, port: port ?? (isHttps ? 443 : 80) },
      appPackage,
    );
    const servername = net.isIP(host) ? undefined : host;
    const connection = isHttps
      ? tls.connect({ socket, host, servername, ca })
      : socket;
    const timer = setTimeout(() => {
      connection.destroy(
        new Error(`No response from ${url} within ${timeoutMs} ms`),
      );
    }, timeoutMs);
    return new Promise((resolve, reject) => {
      http
        .request({
          method,
          path,
          headers: { host: parsedUrl.host, ...headers },
          createConnection: () => connection,
        })
        .on('response', resolve)
        .on('error', reject)
        .end(body);
    }).finally(() => clearTimeout(timer));
  }

  /**
   * Rejects if the connection is blocked or fails.
   * @param {string} url
   * @param {RequestOptions} [options]
   * @returns {Promise<{status: number, headers: Object, body: string, bytes: Buffer}>}
   */
  async function fetchSite(url, options) {
    const response = await sendRequest(url, options);
    const bytes = await readBuffer(response);
    const { statusCode: status, headers } = response;
    return { status, headers, body: bytes.toString(), bytes };
  }

  /**
   * Keeps reading `url`, such as a site's endless `/stream`, in the background.
   * @param {string} url
   * @param {RequestOptions} [options]
   */
  async function openDownload(url, options) {
    const response = await sendRequest(url, options);
    let byteCount = 0;
    response.on('data', chunk => {
      byteCount += chunk.length;
    });
    return {
      getByteCount: () => byteCount,
      isOpen: () => !response.destroyed,
      closed: new Promise(resolve => response.on('close', resolve)),
      close: () => response.destroy(),
    };
  }

  /**
   * Sends one datagram, which a testbed site echoes.
   * @param {{host: string, port: number}} destination
   * @param {string} payload
   * @returns {Promise<?string>} the reply; null if none came within `timeoutMs`
   */
  async function sendDatagram(destination, payload, options = {}) {
    const { appPackage, timeoutMs = DATAGRAM_TIMEOUT_MS } = options;
    const { socket: association, remoteHost: relay } = await connectToProxy(
      'associate',
      { host: '0.0.0.0', port: 0 },
      appPackage,
    );
    const frame = SocksClient.createUDPFrame({
      remoteHost: destination,
      data: Buffer.from(payload),
    });
    const socket = dgram.createSocket('udp4').bind(0, proxyHost);
    const reply = await new Promise(resolve => {
      association.setTimeout(timeoutMs, () => resolve(null));
      association.on('error', () => resolve(null));
      socket.on('message', resolve).send(frame, relay.port, proxyHost);
    });
    socket.close();
    association.destroy();
    return reply && SocksClient.parseUDPFrame(reply).data.toString();
  }

  return { fetchSite, openDownload, sendDatagram };
}
