// Properties whose value is undefined disappear when the config is serialized.
import { parseList } from './fieldValues';
import { toHeaderObject } from './httpRequest';
import { getTlsServerName } from './tlsFields';
import {
  EARLY_DATA_HEADER,
  NO_EARLY_DATA_HEADER,
  usesHttpUpgrade,
} from './transportFields';

function buildTls(server) {
  const { params } = server;
  return {
    enabled: true,
    server_name: getTlsServerName(server),
    disable_sni: params.disableSni,
    insecure: params.insecure,
    // An HTTP/1.1 upgrade fails on a connection that negotiated h2.
    alpn: usesHttpUpgrade(params) ? ['http/1.1'] : params.alpn,
    utls: params.fingerprint && {
      enabled: true,
      fingerprint: params.fingerprint,
    },
    // The core's extension: sing-box itself pins only public keys.
    certificate_sha256: params.certificatePin?.split(','),
  };
}

function getEarlyDataHeader({
  earlyData,
  earlyDataHeader = EARLY_DATA_HEADER,
}) {
  return earlyData && earlyDataHeader !== NO_EARLY_DATA_HEADER
    ? earlyDataHeader
    : undefined;
}

function buildTransport(params) {
  const { transport: type, path } = params;
  const host = params.hostHeader ?? params.sni;
  const headers = params.headers && toHeaderObject(params.headers);
  switch (type) {
    case 'ws':
      return {
        type,
        path,
        headers: { ...headers, Host: host },
        max_early_data: params.earlyData,
        early_data_header_name: getEarlyDataHeader(params),
      };
    case 'httpupgrade':
      return { type, path, headers, host };
    case 'http':
      return { type, path, headers, host: host && parseList(host) };
    case 'grpc':
      return { type, service_name: params.serviceName };
    case 'quic':
      return { type };
    default:
      return undefined;
  }
}

/** Adds the server's address, TLS and transport to a protocol's own `options`. */
export function buildSingBoxOutbound(server, options) {
  const { host, port, params } = server;
  return {
    engine: 'sing-box',
    outbound: {
      ...options,
      server: host,
      server_port: port,
      tls: params.tls ? buildTls(server) : undefined,
      transport: buildTransport(params),
    },
  };
}
