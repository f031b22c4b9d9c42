// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER = /[\0-\x1f\x7f]/;
const DIGITS = /^\d{1,9}$/;

/** Only `1` and `true` are true. */
export function parseBoolean(value) {
  const text = String(value).trim().toLowerCase();
  return text === 'true' || text === '1';
}

/** @returns {number|string} text that is no number is kept for validation */
export function parseInteger(text) {
  const digits = text.trim();
  return DIGITS.test(digits) ? Number(digits) : digits;
}

export function parseList(text) {
  return text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean);
}

/** A line break in a value could add a header to an HTTP request. */
export function isSingleLine(text) {
  return !CONTROL_CHARACTER.test(text);
}

function createChoiceParser(aliases = {}) {
  const choicesByAlias = new Map(Object.entries(aliases));
  return text => {
    const choice = text.trim().toLowerCase();
    return choicesByAlias.get(choice) ?? choice;
  };
}

const PARSERS_BY_KIND = {
  text: text => text.trim(),
  secret: text => text,
  number: parseInteger,
  boolean: parseBoolean,
  list: text => {
    const items = parseList(text);
    return items.length > 0 ? items : '';
  },
};

/**
 * @param {import('./defineProtocol').Field} field
 * @returns {(text: string) => *} the stored form of `text`; '' means absent
 */
export function createValueParser(field) {
  const { kind, aliases, normalize, isFixed, defaultValue } = field;
  if (isFixed) {
    return () => defaultValue;
  }
  const parseKind = PARSERS_BY_KIND[kind] ?? createChoiceParser(aliases);
  return normalize ? text => normalize(parseKind(text)) : parseKind;
}

/** @returns {?string} a key of `formats.invalid` if the core cannot use `value` */
export function validateValue(field, value, params) {
  if (field.kind === 'number' && typeof value !== 'number') {
    return 'number';
  }
  if (field.choices) {
    return field.choices.includes(value) ? null : 'unsupported';
  }
  const isValid = field.isValid
    ? field.isValid(value, params)
    : field.kind === 'boolean' || isSingleLine(value);
  return isValid ? null : (field.invalidReason ?? 'format');
}
