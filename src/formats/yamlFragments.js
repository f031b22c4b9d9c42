import { Composer, Lexer, Parser, isAlias, isMap, isScalar } from 'yaml';
import { isMapping } from './text';

/** Scalars stay source text: `0123` and `1e10` are passwords, not numbers. */
const YAML_OPTIONS = {
  schema: 'failsafe',
  customTags: ['null'],
  resolveKnownTags: false,
  uniqueKeys: false,

  logLevel: 'error',
};

/** The syntax tree takes up to several hundred times the size of its text. */
const MAX_FRAGMENT_LENGTH = 512 * 1024;

/** Bounds the characters that all the aliases of one file expand to. */
const MAX_ALIASED_LENGTH = 20_000_000;

/** Bounds the memory of one file's values. A server has about five. */
const MAX_COLLECTION_COUNT = 500_000;

/** The library composes recursively, and can exhaust the stack fatally. */
export const MAX_NESTING_DEPTH = 64;

export const LEXEMES_PER_STEP = 1024;

/** @returns {Generator<undefined, import('yaml').CST.Token[]>} */
function* parseTokens(fragment) {
  const parser = new Parser();
  const tokens = [];
  let lexemeCount = 0;
  for (const lexeme of new Lexer().lex(fragment)) {
    for (const token of parser.next(lexeme)) {
      tokens.push(token);
    }
    if (parser.stack.length > MAX_NESTING_DEPTH) {
      throw new Error('YAML nesting exceeds MAX_NESTING_DEPTH');
    }
    if (++lexemeCount % LEXEMES_PER_STEP === 0) {
      yield;
    }
  }
  return [...tokens, ...parser.end()];
}

/**
 * Creates a parser for consecutive fragments of one YAML file. The library's
 * `toJS` resolves aliases only within a document, so nodes are converted here,
 * with the anchors of earlier fragments.
 * The generator `parseFragment` returns undefined for invalid YAML.
 * `defineAnchor` names a list that was parsed in several fragments.
 */
export function createFragmentParser() {
  const anchors = new Map();
  let expandedLength = 0;
  let aliasedLength = 0;
  let collectionCount = 0;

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
      mapping[convertNode(pair.key) ?? ''] = convertNode(pair.value);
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
    collectionCount++;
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

  function* parseFragment(fragment) {
    if (
      fragment.length > MAX_FRAGMENT_LENGTH ||
      collectionCount > MAX_COLLECTION_COUNT
    ) {
      return undefined;
    }
    try {
      const tokens = yield* parseTokens(fragment);
      const documents = [...new Composer(YAML_OPTIONS).compose(tokens)];
      const isValid =
        documents.length === 1 && documents[0].errors.length === 0;
      return isValid ? convertNode(documents[0].contents) : undefined;
    } catch {
      return undefined;
    }
  }

  function defineAnchor(name, value, sourceLength) {
    // Overestimates: the aliases inside `value` are among those counted so far.
    anchors.set(name, { value, length: sourceLength + aliasedLength });
  }

  return { parseFragment, defineAnchor };
}

function mergeMissingKeys(mapping, source) {
  for (const key in source) {
    if (!(key in mapping)) {
      mapping[key] = source[key];
    }
  }
}
