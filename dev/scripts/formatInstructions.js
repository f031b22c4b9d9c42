export const NO_GO_NOTICE =
  'Go is not on PATH, so the app runs on the fake tunnel: canned rates and latencies, and no traffic.';

function formatBackendInstructions(backend) {
  const { testbed, daemon, subscriptionUrl, tailnet } = backend;
  return `Paste this link in the app, save it and connect:
  ${testbed.servers['vless-reality'].link}

Then send a request through the tunnel. Any host name is a local test site:
  curl -x socks5h://${daemon.proxyAddress} --cacert ${testbed.caPath} https://example.test/

Subscription with every test server:  ${subscriptionUrl}
Resolver for address rules:           ${testbed.resolverUrl}
Tailscale control URL:                ${tailnet.controlUrl}
Tailscale auth key:                   ${tailnet.authKey}`;
}

/**
 * @param {string} appUrl
 * @param {?Object} backend - the result of `startBackend`; null for the fake tunnel
 */
export function formatInstructions(appUrl, backend) {
  return `
Wayfork is running at ${appUrl}

${backend ? formatBackendInstructions(backend) : NO_GO_NOTICE}

Press Ctrl-C to stop.
`;
}
