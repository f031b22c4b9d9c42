// What VMess, VLESS and Trojan share: a transport, under optional TLS or REALITY.
import { splitOnce } from '../../text';
import { UUID_FIELD, isUuid } from './credentials';
import { REALITY_FIELDS } from './realityFields';
import {
  CERTIFICATE_PIN_FIELD,
  FINGERPRINT_FIELD,
  TLS_OPTION_FIELDS,
} from './tlsFields';
import { adjustTransportParams, usesHttpDisguise } from './transportFields';

/** Both engines hash any other text of up to 30 bytes into a UUID. */
const CUSTOM_ID = /^[!-9;-~]{1,30}$/;

export const USER_ID_FIELD = {
  ...UUID_FIELD,
  conf: [...UUID_FIELD.conf, 'password'],
  isValid: id => isUuid(id) || CUSTOM_ID.test(id),
};

export const PACKET_ENCODING_FIELD = {
  key: 'packetEncoding',
  kind: 'choice',
  choices: ['xudp', 'packetaddr'],
  aliases: { none: '', packet: 'packetaddr' },
  link: ['packetEncoding'],
  clash: ['packet-encoding'],
  appliesTo: params => !needsXray(params),
};

/** The fields that follow the TLS switch. */
export const SECURITY_FIELDS = [
  ...TLS_OPTION_FIELDS,
  FINGERPRINT_FIELD,
  CERTIFICATE_PIN_FIELD,
  ...REALITY_FIELDS,
];

export function adjustStreamParams(params) {
  adjustTransportParams(params);
  if (params.tls && params.hostHeader) {
    const firstHost = splitOnce(params.hostHeader, ',').head.trim();
    params.sni ??= splitOnce(firstHost, ':').head;
  }
}

/**
 * sing-box escapes the `?` of a WebSocket path and the slashes of a custom gRPC
 * path, and takes the gRPC authority only from the SNI.
 */
function usesCustomRequest({
  transport,
  path,
  serviceName,
  hostHeader,
  tls,
  sni,
}) {
  if (transport === 'grpc') {
    const hasOwnAuthority = hostHeader && !(tls && hostHeader === sni);
    return hasOwnAuthority || serviceName?.startsWith('/');
  }
  return transport === 'ws' && path.includes('?');
}

/** Whether the server uses something that sing-box lacks. */
export function needsXray(params) {
  return Boolean(
    (params.tls && (params.reality || params.certificatePin)) ||
    params.encryption ||
    params.transport === 'xhttp' ||
    usesHttpDisguise(params) ||
    usesCustomRequest(params),
  );
}

const REALITY_TRANSPORTS = ['tcp', 'grpc', 'xhttp'];

/** @returns {?string} the key of a field that neither engine can combine */
export function findStreamConflict(params) {
  const { transport } = params;
  if (params.reality && !REALITY_TRANSPORTS.includes(transport)) {
    return 'transport';
  }
  if ((transport === 'http' || transport === 'quic') && needsXray(params)) {
    return 'transport';
  }
  if (transport === 'quic' && !params.tls) {
    return 'transport';
  }
  return params.earlyDataHeader && needsXray(params) ? 'earlyDataHeader' : null;
}
