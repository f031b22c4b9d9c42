import { createValueParser } from './fieldValues';

/**
 * One entry of a server's `params`. Import, sharing, validation and the editor
 * all derive from this declaration.
 * @typedef {Object} Field
 * @prop {string} key
 * @prop {'text'|'secret'|'number'|'boolean'|'choice'|'list'} kind
 * @prop {string[]} [link] - its query keys; sharing writes the first
 * @prop {string[]} [clash] - its Clash keys, nested ones as `parent.child`
 * @prop {string[]} [conf] - its `[Proxy]` keys
 * @prop {string[]} [choices]
 * @prop {Object<string, string>} [aliases] - other spellings of choices; '' is absent
 * @prop {*} [defaultValue]
 * @prop {boolean} [required]
 * @prop {boolean} [isFixed] - always has its default, so forms and links omit it
 * @prop {boolean} [isIdentity] - tells apart the servers at one address
 * @prop {(params: Object) => *} [appliesTo] - when falsy, the field is left out
 * @prop {(value: *) => *} [normalize] - '' is absent
 * @prop {(value: *, params: Object) => boolean} [isValid] - replaces the kind's check
 * @prop {string} [invalidReason] - a key of `formats.invalid`
 */

/**
 * How one format writes a protocol, beyond the keys that its fields declare.
 * @typedef {Object} Dialect
 * @prop {(params: Object, options: Map<string, string>, typeName: string) => ?Problem} [readOptions] -
 *   adds to `params` what no single key maps to
 * @prop {string[]} [handledOptions] - the keys that `readOptions` accounts for
 *
 * @typedef {Object} LinkFields
 * @prop {string[]} schemes
 * @prop {Object<string, number>} [defaultPorts] - by scheme
 * @prop {(parts: string[]) => Object} readUserinfo - gets the userinfo, split at
 *   its first colon and then decoded
 * @prop {(params: Object) => string[]} getUserinfoParts - the inverse
 * @prop {(params: Object, options: Map<string, string>) => void} [writeOptions] -
 *   the inverse of `readOptions`
 * @prop {(params: Object) => string} [getScheme] - by default, the first
 *
 * @typedef {{reason: string, detail?: string}} Problem
 */

/**
 * @typedef {Object} ProtocolDeclaration
 * @prop {string} key
 * @prop {string} label
 * @prop {string} shortLabel - for the avatar
 * @prop {Field[]} fields - in the editor's order
 * @prop {Dialect & LinkFields} link
 * @prop {Dialect & {types: string[]}} clash
 * @prop {Dialect & {types: string[], positionals: string[]}} conf - `positionals`
 *   are the `[Proxy]` keys of the values that follow the port
 * @prop {(params: Object) => void} [adjustParams] - normalizes across fields
 * @prop {(params: Object) => ?string} [findConflict] - the key of a field that
 *   the core cannot combine with the others
 * @prop {(server: import('../../../types/configuration').ServerDraft) => {engine: string, outbound: Object}} toOutbound
 */

function indexDialect(declaration, formatName) {
  const dialect = declaration[formatName];
  const fieldsByOption = new Map();
  for (const field of declaration.fields) {
    field[formatName]?.forEach((option, index) =>
      fieldsByOption.set(option.toLowerCase(), {
        key: field.key,
        isPreferred: index === 0,
      }),
    );
  }
  return { handledOptions: [], ...dialect, fieldsByOption };
}

/**
 * Adds the look-up tables that let an import visit only the keys present.
 * @param {ProtocolDeclaration} declaration
 */
export function defineProtocol(declaration) {
  const fields = declaration.fields.map(field => ({
    required: false,
    ...field,
    parseValue: createValueParser(field),
  }));
  return {
    ...declaration,
    fields,
    fieldsByKey: new Map(fields.map(field => [field.key, field])),
    requiredFields: fields.filter(field => field.required),
    identityKeys: fields
      .filter(field => field.isIdentity)
      .map(({ key }) => key),
    defaultParams: Object.fromEntries(
      fields
        .filter(field => field.defaultValue !== undefined)
        .map(field => [field.key, field.defaultValue]),
    ),
    link: indexDialect(declaration, 'link'),
    clash: indexDialect(declaration, 'clash'),
    conf: indexDialect(declaration, 'conf'),
  };
}
