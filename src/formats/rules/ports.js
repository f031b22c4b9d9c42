const MAX_PORT = 65535;

export function isValidPort(port) {
  return port >= 1 && port <= MAX_PORT;
}

/**
 * Reads `443`, `1000-2000`, or a comparison such as `>=1024`.
 * @returns {?string} '443' or '1000-2000'
 */
export function normalizePortRange(text) {
  const [first, last] = readBounds(text.replace(/\s/g, ''));
  // Configs write `0-65535` for every port.
  const start = Math.max(first, 1);
  if (!isValidPort(last) || start > last) {
    return null;
  }
  return start === last ? `${start}` : `${start}-${last}`;
}

function readBounds(text) {
  const range = /^(\d+)(?:-(\d+))?$/.exec(text);
  if (range) {
    return [Number(range[1]), Number(range[2] ?? range[1])];
  }
  const comparison = /^([<>])(=?)(\d+)$/.exec(text);
  if (!comparison) {
    return [NaN, NaN];
  }
  const [, operator, equalsSign, portText] = comparison;
  const offset = equalsSign ? 0 : 1;
  return operator === '>'
    ? [Number(portText) + offset, MAX_PORT]
    : [1, Number(portText) - offset];
}
