import { isWebUrl } from '../importLinks';
import { parseListEntries } from './listEntries';
import { escapeSpaces } from './ListRegistry';

const SECONDS_PER_HOUR = 3600;
const BINARY_LIST_NAME = /([^/]+)\.mrs(?:\?|$)/;

/**
 * @param {import('./ruleDocument').ProviderEntry[]} entries
 * @returns {Generator<undefined|number, Map<string, Object>>} the providers of a `ListRegistry`
 */
export function* parseProviders(entries, problems) {
  const providers = new Map();
  for (const entry of entries) {
    providers.set(entry.name, yield* parseProvider(entry, problems));
  }
  return providers;
}

function* parseProvider({ name, options, payload }, problems) {
  const readText = key =>
    typeof options[key] === 'string' ? options[key] : '';
  const url = escapeSpaces(readText('url'));
  const behavior =
    ['domain', 'ipcidr'].find(
      kind => kind === readText('behavior').toLowerCase(),
    ) ?? 'classical';
  if (payload && !url) {
    const conditions = yield* parseListEntries(payload, behavior, problems);
    return { id: name, behavior, conditions };
  }
  // A binary list is usually a GEOSITE category, named by its file.
  const binaryListName = BINARY_LIST_NAME.exec(url)?.[1];
  if (binaryListName || options.format === 'mrs' || !isWebUrl(url)) {
    return { bundledName: binaryListName ?? name };
  }
  const intervalHours = Math.ceil(
    Number(readText('interval')) / SECONDS_PER_HOUR,
  );
  return {
    id: url,
    url,
    behavior,
    intervalHours: intervalHours > 0 ? intervalHours : null,
  };
}
