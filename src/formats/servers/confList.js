// Surge, Loon and Shadowrocket: `name = type, host, port, positionals…, key=value…`
import {
  MAX_LINE_LENGTH,
  splitConfValues,
  unquoteConfValue,
  visitConfLines,
} from '../confSections';
import { splitOnce } from '../text';
import { hasProxySection } from './detectFormat';
import { describeUnknownType, findProtocol, importEntry } from './importEntry';

const BUILT_IN_TYPE = /^(?:direct|reject)(?:-|$)/;
const NAMED_VALUE = /^[a-z][\w-]*\s*=/i;
const BASE64_PADDING = /^=?(?::|$)/;

/** A positional base64 key ends in `=`, which does not make it an option. */
function isPositional(value, dialect) {
  const { head, tail } = splitOnce(value, '=');
  return (
    !NAMED_VALUE.test(value) ||
    (BASE64_PADDING.test(tail) &&
      !dialect.fieldsByOption.has(head.trim().toLowerCase()))
  );
}

function collectOptions(values, dialect) {
  const pairs = [];
  let hasNamedValue = false;
  values.forEach((value, index) => {
    if (!hasNamedValue && isPositional(value, dialect)) {
      pairs.push({ head: dialect.positionals[index] ?? '', tail: value });
    } else if (NAMED_VALUE.test(value)) {
      hasNamedValue = true;
      pairs.push(splitOnce(value, '='));
    } else if (value) {
      // An unquoted comma, as in `alpn=h2,http/1.1`.
      pairs[pairs.length - 1].tail += `,${value}`;
    }
  });
  return new Map(
    pairs
      .map(({ head, tail }) => [
        head.trim().toLowerCase(),
        unquoteConfValue(tail.trim()),
      ])
      .filter(([option, text]) => option && text),
  );
}

/** @returns {?import('./importEntry').EntryResult} null for a built-in policy */
function parseProxyLine(lineText) {
  if (lineText.length > MAX_LINE_LENGTH) {
    return { reason: 'too-long' };
  }
  const { head: name, tail: definition } = splitOnce(lineText, '=');
  const [type, host, port, ...values] = splitConfValues(definition);
  const typeName = type.toLowerCase();
  if (BUILT_IN_TYPE.test(typeName)) {
    return null;
  }
  if (host === undefined) {
    return { reason: 'unrecognized' };
  }
  const protocol = findProtocol('conf', typeName);
  if (!protocol) {
    return describeUnknownType(typeName);
  }
  const options = collectOptions(values, protocol.conf);
  // Surge's `sni=off` sends no server name.
  if (options.get('sni') === 'off') {
    return { reason: 'unsupported-option', detail: 'sni=off' };
  }
  return importEntry('conf', {
    typeName,
    name: unquoteConfValue(name.trim()),
    host: unquoteConfValue(host),
    port,
    options,
  });
}

/** Reads `[Proxy]`, or the lines before any header in a file without one. */
export function* readConfList(text, collector) {
  const proxySection = (yield* hasProxySection(text)) ? 'proxy' : '';
  yield* visitConfLines(text, (lineText, line, section) => {
    const result = section === proxySection ? parseProxyLine(lineText) : null;
    if (result) {
      collector.addResult(line, result);
    }
  });
}
