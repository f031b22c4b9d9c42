// Properties whose value is undefined disappear when the config is serialized.
import { parseList } from './fieldValues';
import { toHeaderObject } from './httpRequest';
import { getTlsServerName } from './tlsFields';
import { formatEarlyDataPath, usesHttpDisguise } from './transportFields';

function buildSecurity(server) {
  const { params } = server;
  if (!params.tls) {
    return { security: 'none' };
  }
  const handshake = {
    serverName: getTlsServerName(server),
    fingerprint: params.fingerprint,
  };
  if (params.reality) {
    const { publicKey, shortId, spiderX, mldsa65Verify } = params;
    return {
      security: 'reality',
      realitySettings: {
        ...handshake,
        publicKey,
        shortId,
        spiderX,
        mldsa65Verify,
      },
    };
  }
  return {
    security: 'tls',
    tlsSettings: {
      ...handshake,
      alpn: params.alpn,
      allowInsecure: params.insecure,
      pinnedPeerCertSha256: params.certificatePin,
    },
  };
}

function buildDisguise({ hostHeader, path, httpMethod }, headers) {
  return {
    type: 'http',
    request: {
      method: httpMethod,
      path: parseList(path),
      headers: { ...headers, Host: hostHeader && parseList(hostHeader) },
    },
  };
}

function buildTransport(params) {
  const { hostHeader: host, path } = params;
  const headers = params.headers && toHeaderObject(params.headers);
  switch (params.transport) {
    case 'ws':
      return {
        wsSettings: { host, path: formatEarlyDataPath(params), headers },
      };
    case 'httpupgrade':
      return { httpupgradeSettings: { host, path, headers } };
    case 'grpc':
      return {
        grpcSettings: { authority: host, serviceName: params.serviceName },
      };
    case 'xhttp': {
      // Beside `extra`, Xray reads only the host, path and mode.
      const extra = { headers, ...JSON.parse(params.xhttpExtra ?? '{}') };
      return { xhttpSettings: { host, path, mode: params.xhttpMode, extra } };
    }
    default:
      return usesHttpDisguise(params)
        ? { tcpSettings: { header: buildDisguise(params, headers) } }
        : {};
  }
}

/** Adds the server's address, security and transport to a protocol's `settings`. */
export function buildXrayOutbound(server, settings) {
  const { protocol, host, port, params } = server;
  return {
    engine: 'xray',
    outbound: {
      protocol,
      settings: { address: host, port, ...settings },
      streamSettings: {
        network: params.transport,
        ...buildTransport(params),
        ...buildSecurity(server),
      },
    },
  };
}
