import { assertServerCount } from '../inputLimit';
import { isMapping, parseJson, toText } from '../text';
import { transformChunks } from '../textChunks';
import { readClashProxies } from './clashList';
import { importEntry } from './importEntry';

/** Bounds the time and memory of JSON.parse. It lies past every limit of the app. */
const MAX_VALUE_COUNT = 1_500_000;

/** Each nested value follows a comma or an opening bracket. */
function* hasTooManyValues(text) {
  if (text.length <= MAX_VALUE_COUNT) {
    return false;
  }
  const separators = yield* transformChunks(text, chunk =>
    chunk.replace(/[^,[{]+/g, ''),
  );
  return separators.length > MAX_VALUE_COUNT;
}

function isSip008Server(value) {
  return isMapping(value) && 'server_port' in value && 'method' in value;
}

function parseSip008Server(server) {
  // With `type`, it is a sing-box outbound, whose other options would be lost.
  if (!isSip008Server(server) || 'type' in server) {
    return { reason: 'unrecognized' };
  }
  const plugin = toText(server.plugin);
  const options = [
    ['plugin', plugin && `${plugin};${toText(server.plugin_opts)}`],
    ['prefix', toText(server.prefix)],
  ];
  return importEntry('link', {
    typeName: 'ss',
    name: toText(server.remarks),
    host: toText(server.server),
    port: toText(server.server_port),
    options: new Map(options.filter(([, value]) => value)),
    params: {
      method: toText(server.method),
      password: toText(server.password),
    },
  });
}

function describeOtherJson(json) {
  if (json === undefined) {
    return 'invalid-json';
  }
  const config = Array.isArray(json) ? json[0] : json;
  return config?.outbounds ? 'engine-config' : 'unsupported-json';
}

/** Reads SIP008, and a Clash file written as JSON. Everything is on line 1. */
export function* readJsonList(text, collector) {
  if (yield* hasTooManyValues(text)) {
    collector.addResult(1, { reason: 'too-long' });
    return;
  }
  const json = parseJson(text);
  if (Array.isArray(json?.proxies)) {
    yield* readClashProxies(json.proxies, () => 1, collector);
    return;
  }
  const servers = [].concat(json?.servers ?? json);
  if (!servers.some(isSip008Server)) {
    collector.addResult(1, { reason: describeOtherJson(json) });
    return;
  }
  assertServerCount(servers.length);
  for (const server of servers) {
    collector.addResult(1, parseSip008Server(server));
    yield;
  }
}
