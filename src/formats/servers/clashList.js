import { isWebUrl } from '../importLinks';
import { assertServerCount } from '../inputLimit';
import { formatHeaders } from '../protocols/shared/httpRequest';
import { isMapping, toText } from '../text';
import { parseYamlSections } from '../yamlSections';
import { importEntry } from './importEntry';

const BUILT_IN_TYPES = ['direct', 'reject', 'dns'];
const MAX_OPTION_DEPTH = 4;

/** Which `network` reads each group of options. Templates leave the others in. */
const NETWORKS_BY_OPTION = new Map([
  ['ws-opts', ['ws', 'websocket', 'httpupgrade']],
  ['h2-opts', ['h2']],
  ['http-opts', ['http']],
  ['xhttp-opts', ['xhttp', 'splithttp']],
]);

function isUnusedGroup(option, network) {
  const networks = NETWORKS_BY_OPTION.get(option);
  return Boolean(network && networks) && !networks.includes(network);
}

function formatHeaderMapping(mapping) {
  return formatHeaders(
    Object.entries(mapping)
      .map(([name, value]) => [name, toText(value)])
      .filter(([, value]) => value),
  );
}

/** @returns {Map<string, string>} values by lower-case key, as `parent.child` */
function flattenOptions(proxy) {
  const options = new Map();
  const network = toText(proxy.network).toLowerCase();

  function addValue(option, value, depth) {
    if (!isMapping(value) || option.endsWith('headers')) {
      const text = isMapping(value)
        ? formatHeaderMapping(value)
        : toText(value);
      if (text) {
        options.set(option, text);
      }
    } else if (depth < MAX_OPTION_DEPTH && !isUnusedGroup(option, network)) {
      for (const key in value) {
        addValue(`${option}.${key.toLowerCase()}`, value[key], depth + 1);
      }
    }
  }

  for (const key in proxy) {
    addValue(key.toLowerCase(), proxy[key], 1);
  }
  return options;
}

/** @returns {?import('./importEntry').EntryResult} null for a built-in policy */
function parseProxy(proxy) {
  if (!isMapping(proxy)) {
    return { reason: 'unrecognized' };
  }
  const options = flattenOptions(proxy);
  const typeName = options.get('type')?.toLowerCase() ?? '';
  options.delete('type');
  if (BUILT_IN_TYPES.includes(typeName)) {
    return null;
  }
  return importEntry('clash', {
    typeName,
    name: options.get('name'),
    host: options.get('server'),
    port: options.get('port'),
    options,
  });
}

/** @param {(index: number) => number} getLine */
export function* readClashProxies(proxies, getLine, collector) {
  assertServerCount(proxies.length);
  for (let index = 0; index < proxies.length; index++) {
    const result = parseProxy(proxies[index]);
    if (result) {
      collector.addResult(getLine(index), result);
    }
    yield;
  }
}

function* readProviders({ line, value }, collector) {
  for (const [name, provider] of Object.entries(value)) {
    const url = toText(provider?.url);
    if (isWebUrl(url)) {
      collector.addSubscription(line, { url, name }, 'proxy-provider');
    } else if (Array.isArray(provider?.payload)) {
      yield* readClashProxies(provider.payload, () => line, collector);
    } else {
      collector.addResult(line, { reason: 'file-provider' });
    }
  }
}

/** Reads `proxies`, its former name `Proxy`, and `proxy-providers`. */
export function* readClashList(text, collector) {
  const sections = yield* parseYamlSections(
    text,
    ['proxies', 'proxy', 'proxy-providers'],
    { onItemCount: assertServerCount },
  );
  for (const [key, section] of Object.entries(sections)) {
    const { value, itemLines, errorLines } = section;
    errorLines.forEach(line =>
      collector.addResult(line, { reason: 'invalid-yaml' }),
    );
    if (key === 'proxy-providers' && isMapping(value)) {
      yield* readProviders(section, collector);
    } else if (Array.isArray(value)) {
      yield* readClashProxies(value, index => itemLines[index], collector);
    } else if (value !== null) {
      collector.addResult(section.line, { reason: 'invalid-yaml' });
    }
  }
}
