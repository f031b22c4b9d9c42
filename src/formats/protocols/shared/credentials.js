import { decodeBase64 } from '../../encodings';
import { splitOnce } from '../../text';

const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$|^[\da-f]{32}$/i;

export function isUuid(text) {
  return UUID.test(text);
}

export const PASSWORD_FIELD = {
  key: 'password',
  kind: 'secret',
  clash: ['password'],
  conf: ['password'],
  required: true,
  isIdentity: true,
};

export const UUID_FIELD = {
  key: 'uuid',
  kind: 'secret',
  clash: ['uuid'],
  conf: ['uuid', 'username', 'user'],
  required: true,
  isIdentity: true,
  normalize: uuid => uuid.trim(),
  isValid: isUuid,
  invalidReason: 'uuid',
};

/** The optional login of SOCKS and HTTP proxies. */
export const LOGIN_FIELDS = [
  {
    key: 'username',
    kind: 'text',
    clash: ['username'],
    conf: ['username', 'user'],
    isIdentity: true,
  },
  { ...PASSWORD_FIELD, required: false },
];

/** For links whose whole userinfo is the password. */
export const PASSWORD_USERINFO = {
  readUserinfo: parts => ({ password: parts.join(':') }),
  getUserinfoParts: ({ password }) => (password ? [password] : []),
};

/** Reads `name:secret`, also where the colon is escaped or inside base64. */
export function splitUserinfo([first, second]) {
  if (second !== undefined) {
    return { head: first, tail: second };
  }
  const decoded = first.includes(':') ? null : decodeBase64(first);
  const isBase64 = decoded?.includes(':') && !decoded.includes('\ufffd');
  return splitOnce(isBase64 ? decoded : first, ':');
}

export const LOGIN_USERINFO = {
  readUserinfo(parts) {
    const { head, tail } = splitUserinfo(parts);
    return { username: head, password: tail };
  },
  getUserinfoParts: ({ username = '', password = '' }) =>
    username || password ? [username, password] : [],
};
