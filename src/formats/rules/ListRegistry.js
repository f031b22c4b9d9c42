import { findListIdForGeosite } from '../bundledLists';
import { isWebUrl } from '../importLinks';

/** @typedef {import('../../types/formats').RuleListSource} RuleListSource */

/** Public lists have names such as `Apple Music.list`. */
export function escapeSpaces(url) {
  return url.replaceAll(' ', '%20');
}

/** Turns the list names and URLs in rules into conditions, and records the lists in use. */
export class ListRegistry {
  /** @type {Map<string, RuleListSource>} */
  sourcesById = new Map();

  /** @param {Map<string, RuleListSource|{bundledName: string}>} [providers] - the config's declared lists, by name */
  constructor(providers = new Map()) {
    this.providers = providers;
  }

  resolveGeosite(name) {
    return this.resolveBundled(name, `geosite:${name}`);
  }

  /** @param {string} text - a URL, a provider's name, or a built-in name such as LAN */
  resolveSet(text, behavior) {
    const provider =
      this.providers.get(text) ?? this.providers.get(text.toLowerCase());
    if (provider) {
      return provider.id
        ? this.register(provider)
        : this.resolveBundled(provider.bundledName, text);
    }
    if (!text.includes('://')) {
      return /^lan$/i.test(text)
        ? { type: 'ruleSet', value: 'lan' }
        : this.resolveBundled(text, text);
    }
    const url = escapeSpaces(text);
    return isWebUrl(url)
      ? this.register({ id: url, url, behavior })
      : { reason: 'invalid-url' };
  }

  /**
   * A list that can never be loaded stays in the config as a missing list, so
   * that a direct final rule does not catch the traffic meant for a proxy.
   */
  registerUnavailable(id) {
    return this.register({ id });
  }

  /** @returns {string|undefined} the id of an unavailable list that `condition` uses */
  findUnavailableId({ type, value, conditions }) {
    if (type !== 'list') {
      return conditions?.map(this.findUnavailableId, this).find(Boolean);
    }
    const source = this.sourcesById.get(value);
    return source.url || source.conditions ? undefined : value;
  }

  resolveBundled(name, unavailableId) {
    const listId = findListIdForGeosite(name);
    return listId
      ? { type: 'ruleSet', value: listId }
      : this.registerUnavailable(unavailableId);
  }

  register({
    id,
    url = null,
    behavior = 'classical',
    intervalHours = null,
    conditions = null,
  }) {
    if (!this.sourcesById.has(id)) {
      this.sourcesById.set(id, {
        id,
        url,
        behavior,
        intervalHours,
        conditions,
      });
    }
    return { type: 'list', value: id };
  }
}
