const FINGERPRINTS = [
  'chrome',
  'firefox',
  'safari',
  'edge',
  'ios',
  'android',
  '360',
  'qq',
  'random',
  'randomized',
];
const SERVER_NAME = /^[!-~]{1,253}$/;
const CERTIFICATE_PINS = /^[\da-f]{64}(?:,[\da-f]{64})*$/;

export function usesTls(params) {
  return params.tls;
}

function verifiesCertificate(params) {
  return params.tls && !params.reality;
}

export const TLS_FIELD = {
  key: 'tls',
  kind: 'boolean',
  link: ['tls'],
  clash: ['tls'],
  conf: ['tls', 'over-tls'],
};

/** For protocols that exist only over TLS. */
export const FIXED_TLS_FIELD = {
  ...TLS_FIELD,
  link: ['tls', 'security'],
  defaultValue: true,
  isFixed: true,
};

export const TLS_OPTION_FIELDS = [
  {
    key: 'sni',
    kind: 'text',
    link: ['sni', 'peer', 'servername'],
    clash: ['servername', 'sni'],
    conf: ['sni', 'tls-name', 'peer'],
    isIdentity: true,
    appliesTo: usesTls,
    isValid: sni => SERVER_NAME.test(sni),
    invalidReason: 'host',
  },
  {
    key: 'alpn',
    kind: 'list',
    link: ['alpn'],
    clash: ['alpn'],
    conf: ['alpn'],
    appliesTo: usesTls,
  },
  {
    key: 'insecure',
    kind: 'boolean',
    link: [
      'insecure',
      'allowInsecure',
      'allow_insecure',
      'allow-insecure',
      'skip-cert-verify',
    ],
    clash: ['skip-cert-verify'],
    conf: ['skip-cert-verify', 'allowInsecure', 'insecure'],
    appliesTo: verifiesCertificate,
  },
];

/** The browser whose ClientHello is imitated. QUIC cannot imitate one. */
export const FINGERPRINT_FIELD = {
  key: 'fingerprint',
  kind: 'choice',
  choices: FINGERPRINTS,
  aliases: {
    none: '',
    chrome_psk: 'chrome',
    chrome_pq: 'chrome',
    randomizednoalpn: 'randomized',
  },
  defaultValue: 'chrome',
  link: ['fp', 'fingerprint'],
  clash: ['client-fingerprint'],
  conf: ['client-fingerprint', 'fp'],
  appliesTo: params => params.tls && params.transport !== 'quic',
};

/** SHA-256 hashes of certificates, which replace the check against CAs. */
export const CERTIFICATE_PIN_FIELD = {
  key: 'certificatePin',
  kind: 'text',
  link: ['pcs', 'pinSHA256'],
  clash: ['fingerprint'],
  conf: ['server-cert-fingerprint-sha256', 'tls-cert-sha256'],
  appliesTo: verifiesCertificate,
  normalize: pins => pins.replace(/[\s:-]/g, '').toLowerCase(),
  isValid: pins => CERTIFICATE_PINS.test(pins),
  invalidReason: 'certificate-pin',
};

/** Creates `readOptions` for a protocol whose type `tlsTypeName` turns TLS on. */
export function createTlsReader(tlsTypeName) {
  return function readTls(params, options, typeName) {
    const security = options.get('security')?.toLowerCase() ?? 'none';
    if (typeName === tlsTypeName || security === 'tls') {
      params.tls = true;
    }
    return security === 'tls' || security === 'none'
      ? null
      : { reason: 'unsupported-option', detail: 'security' };
  };
}

/** The name sent in the TLS handshake: the SNI, or else the server's address. */
export function getTlsServerName({ host, params }) {
  return params.sni ?? host;
}
