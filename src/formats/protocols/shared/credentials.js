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
  readUserinfo: password => ({ password }),
  getUserinfoParts: ({ password }) => (password ? [password] : []),
};

/** Splits `name:secret`, which is base64 if it has no colon. */
export function splitUserinfo(userinfo) {
  const decoded = userinfo.includes(':') ? null : decodeBase64(userinfo);
  const isBase64 = decoded?.includes(':') && !decoded.includes('\ufffd');
  return splitOnce(isBase64 ? decoded : userinfo, ':');
}

export const LOGIN_USERINFO = {
  readUserinfo(userinfo) {
    const { head, tail } = splitUserinfo(userinfo);
    return { username: head, password: tail };
  },
  getUserinfoParts: ({ username = '', password = '' }) =>
    username || password ? [username, password] : [],
};
