import { isAlias, isMap, isScalar, parseDocument } from 'yaml';
import { isMapping } from './text';

/** Scalars stay source text: `0123` and `1e10` are passwords, not numbers. */
const YAML_OPTIONS = {
  schema: 'failsafe',
  customTags: ['null'],
  resolveKnownTags: false,
  uniqueKeys: false,
  prettyErrors: false,
  logLevel: 'error',
};

/** The syntax tree takes up to several hundred times the size of its text. */
const MAX_FRAGMENT_LENGTH = 512 * 1024;

/** Bounds the characters that all the aliases of one file expand to. */
const MAX_ALIASED_LENGTH = 20_000_000;

/**
 * Creates a parser for consecutive fragments of one YAML file. The library's
 * `toJS` resolves aliases only within a document, so nodes are converted here,
 * with the anchors of earlier fragments.
 * @returns {(fragment: string) => *} returns undefined for invalid YAML
 */
export function createFragmentParser() {
  const anchors = new Map();
  let expandedLength = 0;
  let aliasedLength = 0;

  function resolveAlias(name) {
    const anchor = anchors.get(name);
    if (!anchor || aliasedLength + anchor.length > MAX_ALIASED_LENGTH) {
      throw new Error(`Alias ${name} is undefined or expands past the limit`);
    }
    aliasedLength += anchor.length;
    expandedLength += anchor.length;
    return anchor.value;
  }

  function convertMapping(node) {
    const mapping = Object.create(null);
    node.items.forEach(pair => {
      mapping[convertNode(pair.key)] = convertNode(pair.value);
      if ('<<' in mapping) {
        const sources = [mapping['<<']].flat().filter(isMapping);
        delete mapping['<<'];
        sources.forEach(source => mergeMissingKeys(mapping, source));
      }
    });
    return mapping;
  }

  function convertContent(node) {
    if (isScalar(node)) {
      expandedLength += node.source.length;
      return node.value;
    }
    return isMap(node) ? convertMapping(node) : node.items.map(convertNode);
  }

  function convertNode(node) {
    if (!node) {
      return null;
    }
    if (isAlias(node)) {
      return resolveAlias(node.source);
    }
    const startLength = expandedLength++;
    const value = convertContent(node);
    if (node.anchor) {
      anchors.set(node.anchor, { value, length: expandedLength - startLength });
    }
    return value;
  }

  return function parseFragment(fragment) {
    if (fragment.length > MAX_FRAGMENT_LENGTH) {
      return undefined;
    }
    try {
      const { contents, errors } = parseDocument(fragment, YAML_OPTIONS);
      return errors.length === 0 ? convertNode(contents) : undefined;
    } catch {
      return undefined;
    }
  };
}

function mergeMissingKeys(mapping, source) {
  for (const key in source) {
    if (!(key in mapping)) {
      mapping[key] = source[key];
    }
  }
}
