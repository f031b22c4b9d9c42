// The spellings of transport and security that no single key maps to.
import { isMapping, parseJson } from '../../text';
import { parseBoolean } from './fieldValues';
import { formatHeaders } from './httpRequest';
import { parsePluginOptions } from './plugins';
import { NO_EARLY_DATA_HEADER, formatEarlyDataPath } from './transportFields';
import { readClashXhttpExtra } from './xhttpExtra';

const DISABLED_VALUES = ['none', '0', 'false'];
const TLS_VALUES = ['tls', 'reality', '1', 'true'];

function readSecurity(params, options) {
  const security = (options.get('security') ?? params.tls)?.toLowerCase();
  if (security !== undefined) {
    params.tls = TLS_VALUES.includes(security);
    if (!params.tls && !DISABLED_VALUES.includes(security)) {
      return { reason: 'unsupported-option', detail: 'security' };
    }
  }
  if (security === 'reality') {
    params.reality = true;
  } else if (!options.has('security')) {
    inferReality(params);
  }
  return null;
}

/** sing-box's QUIC transport has no packet disguise. */
function findQuicProblem({ transport, headerType = 'none' }) {
  return transport === 'quic' && headerType !== 'none'
    ? { reason: 'unsupported-option', detail: 'headerType' }
    : null;
}

/** Formats without a `security` key signal REALITY by its public key. */
function inferReality(params) {
  if (params.publicKey || params.shortId) {
    params.tls = true;
    params.reality = true;
  }
}

/** Outside standard links, the transport `http` is the HTTP/1.1 disguise. */
function readHttpDisguise(params) {
  if (params.transport?.toLowerCase() === 'http') {
    params.transport = 'tcp';
    params.headerType = 'http';
  }
}

/** Shadowrocket's `obfsParam` is a host or a JSON object of headers. */
function readObfsParam(params, obfsParam) {
  const headers = obfsParam.startsWith('{') ? parseJson(obfsParam) : null;
  if (isMapping(headers)) {
    params.headers = formatHeaders(
      Object.entries(headers).filter(([, value]) => typeof value === 'string'),
    );
  } else {
    params.hostHeader ??= obfsParam;
  }
}

function readLegacyTransport(params, options) {
  if (options.has('ws') && parseBoolean(options.get('ws'))) {
    params.transport = 'ws';
  }
  if (options.has('obfs') && !params.transport) {
    params.transport = options.get('obfs');
    readHttpDisguise(params);
  }
  if (options.has('obfsparam')) {
    readObfsParam(params, options.get('obfsparam'));
  }
  if (params.path && params.transport?.toLowerCase() === 'grpc') {
    params.serviceName ??= params.path;
  }
}

/** Shadowrocket writes WebSocket as a Shadowsocks plugin. */
function readWebSocketPlugin(params, plugin = 'none') {
  if (plugin === 'none') {
    return null;
  }
  const pluginOptions = parsePluginOptions(plugin);
  if (pluginOptions.get('obfs') !== 'websocket') {
    return { reason: 'unsupported-option', detail: 'plugin' };
  }
  params.transport = 'ws';
  params.path = pluginOptions.get('obfs-uri') ?? params.path;
  readObfsParam(params, pluginOptions.get('obfs-host') ?? '');
  return null;
}

export const STREAM_LINK = {
  handledOptions: ['security', 'ws', 'obfs', 'plugin'],
  readOptions(params, options) {
    readLegacyTransport(params, options);
    return (
      readSecurity(params, options) ??
      readWebSocketPlugin(params, options.get('plugin')) ??
      findQuicProblem(params)
    );
  },
  writeOptions(params, options) {
    const tlsSecurity = params.reality ? 'reality' : 'tls';
    options.delete('tls');
    options.set('security', params.tls ? tlsSecurity : 'none');
    if (params.insecure) {
      options.set('allowInsecure', '1');
    }
    if (params.earlyData) {
      options.set('path', formatEarlyDataPath(params));
      options.delete('ed');
    }
  },
};

export const STREAM_CLASH = {
  readOptions(params, options) {
    inferReality(params);
    readHttpDisguise(params);
    if (params.earlyData && !params.path?.includes('ed=')) {
      params.earlyDataHeader ??= NO_EARLY_DATA_HEADER;
    }
    const transport = params.transport?.toLowerCase();
    if (transport === 'xhttp') {
      params.xhttpExtra = readClashXhttpExtra(options);
    } else if (
      transport === 'ws' &&
      parseBoolean(options.get('ws-opts.v2ray-http-upgrade'))
    ) {
      params.transport = 'httpupgrade';
    }
  },
};

export const STREAM_CONF = {
  handledOptions: ['ws', 'obfs'],
  readOptions(params, options) {
    inferReality(params);
    readHttpDisguise(params);
    readLegacyTransport(params, options);
  },
};
