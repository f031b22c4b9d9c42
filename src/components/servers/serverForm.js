import { toNestErrors } from '@hookform/resolvers';
import { PROTOCOLS, validateServer } from '../../formats/protocols';

const ADDRESS_KEYS = ['host', 'port'];

/**
 * Gives every field of the protocol a value: a boolean for a switch, and
 * otherwise text.
 * @param {import('../../types/configuration').ServerDraft} server
 */
export function toServerFormValues({ name, protocol, host, port, params }) {
  const entries = PROTOCOLS[protocol].fields.map(
    ({ key, kind, defaultValue }) => {
      const value = params[key] ?? defaultValue;
      return [key, kind === 'boolean' ? Boolean(value) : String(value ?? '')];
    },
  );
  return {
    name,
    protocol,
    host,
    port: String(port),
    params: Object.fromEntries(entries),
  };
}

/** Keeps typed text. Switches and choices take the new protocol's defaults. */
export function changeProtocol(values, protocol) {
  const typedEntries = PROTOCOLS[values.protocol].fields
    .filter(({ kind }) => kind !== 'boolean' && kind !== 'choice')
    .map(({ key }) => [key, values.params[key] || undefined]);
  return toServerFormValues({
    ...values,
    protocol,
    params: Object.fromEntries(typedEntries),
  });
}

/** A react-hook-form resolver on the rules that an import applies. */
export function resolveServerForm(values, context, options) {
  const errors = Object.entries(validateServer(values)).map(([key, reason]) => [
    ADDRESS_KEYS.includes(key) ? key : `params.${key}`,
    { type: reason, message: `formats.invalid.${reason}` },
  ]);
  return { values, errors: toNestErrors(Object.fromEntries(errors), options) };
}
