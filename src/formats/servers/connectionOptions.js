/**
 * Options that change how a server is reached or verified. An entry that sets
 * one which its protocol does not declare is skipped. Other undeclared options
 * (`udp`, `tfo`, `smux`, `ip-version`…) tune a client, and are ignored.
 */
const CONNECTION_OPTIONS = new Set([
  // Transports and wrappers
  'type',
  'net',
  'network',
  'transport',
  'headertype',
  'ws',
  'obfs',
  'plugin',
  'v2ray-plugin',
  'gost',
  'prefix',
  'fm',
  'quicsecurity',
  'udp-over-stream',
  'shadow-tls',
  'shadow-tls-password',
  'shadow-tls-opts.password',
  'restls-opts.password',
  'jls-opts.password',
  'ss-opts.enabled',
  'realm-opts.enable',
  'plugin-opts.headers',
  'plugin-opts.v2ray-http-upgrade',
  // Chains
  'dialer-proxy',
  'underlying-proxy',
  'chain',
  // Encryption and verification
  'security',
  'tls',
  'over-tls',
  'encryption',
  'flow',
  'pbk',
  'public-key',
  'reality-opts.public-key',
  'ech',
  'echconfiglist',
  'ech-opts.enable',
  'pcs',
  'vcn',
  'hpkp',
  'pinsha256',
  'fingerprint',
  'server-cert-fingerprint-sha256',
  'server-cert-verify-name',
  'name-cert-verify',
  'tls-cert-sha256',
  'tls-pubkey-sha256',
  'ca',
  'ca-str',
  'certificate',
  'private-key',
  'client-cert',
  'disable-sni',
  'plugin-opts.ech-opts.enable',
  'plugin-opts.fingerprint',
  'plugin-opts.certificate',
  'plugin-opts.skip-cert-verify',
]);

/** Values that ask for nothing beyond a protocol's ordinary behaviour. */
const NEUTRAL_VALUES = new Set([
  'none',
  'false',
  '0',
  'tcp',
  'raw',
  'udp',
  'direct',
]);

export function changesConnection(option, value) {
  return (
    CONNECTION_OPTIONS.has(option) && !NEUTRAL_VALUES.has(value.toLowerCase())
  );
}
