import {
  PROTOCOLS,
  createServerDraft,
  getFormFields,
  normalizeServer,
  toTunnelOutbound,
  validateServer,
} from '../../../src/formats/protocols';
import translations from '../../../src/locales/en/formats.json';
import {
  CERTIFICATE_PIN,
  PUBLIC_KEY,
  UUID,
  parseServer,
} from './serverHelpers';

const VLESS = `vless://${UUID}@a.example.com:443`;

function createTrojanDraft(params) {
  return {
    protocol: 'trojan',
    host: 'a.example.com',
    port: '443',
    params: { password: 'secret', ...params },
  };
}

function getFormKeys(draft) {
  return getFormFields(draft).map(({ key }) => key);
}

function compileLink(link) {
  return toTunnelOutbound(parseServer(link));
}

test.each(Object.values(PROTOCOLS))(
  '$label has a label and an error text for each field',
  ({ fields }) => {
    for (const { key, invalidReason = 'format' } of fields) {
      expect(translations.fields).toHaveProperty(key);
      expect(translations.invalid).toHaveProperty(invalidReason);
    }
  },
);

describe('the form', () => {
  test('reports every missing field of a new draft', () => {
    expect(validateServer(createServerDraft('tuic'))).toEqual({
      host: 'required',
      uuid: 'required',
      password: 'required',
    });
  });

  test('reports an unknown protocol', () => {
    expect(validateServer({ protocol: 'constructor' })).toEqual({
      protocol: 'unsupported',
    });
  });

  test('shows a field only while it applies', () => {
    expect(getFormKeys(createTrojanDraft({ reality: true }))).toContain(
      'publicKey',
    );
    expect(getFormKeys(createTrojanDraft({ reality: false }))).not.toContain(
      'publicKey',
    );
  });

  test('converts typed text to stored values', () => {
    const draft = createTrojanDraft({
      transport: 'ws',
      earlyData: ' 2048',
      alpn: 'h2, h3',
    });

    expect(normalizeServer(draft)).toMatchObject({
      name: 'a.example.com:443',
      port: 443,
      params: { earlyData: 2048, alpn: ['h2', 'h3'] },
    });
  });

  test('drops the values of hidden fields', () => {
    const draft = createTrojanDraft({ tls: false, insecure: true, path: '/a' });

    expect(normalizeServer(draft).params).toEqual({
      password: 'secret',
      transport: 'tcp',
      tls: false,
    });
  });
});

describe('the engine mapping', () => {
  test.each([
    ['xray', `security=reality&pbk=${PUBLIC_KEY}`],
    ['xray', 'security=tls&flow=xtls-rprx-vision'],
    ['xray', 'type=xhttp'],
    ['xray', 'headerType=http'],
    ['xray', `security=tls&pcs=${CERTIFICATE_PIN}`],
    ['xray', `encryption=mlkem768x25519plus.native.0rtt.${PUBLIC_KEY}`],
    ['xray', 'type=ws&path=/a?b=1'],
    ['xray', 'type=grpc&serviceName=/a/Tun'],
    ['xray', 'type=grpc&security=tls&sni=a.example&authority=b.example'],
    ['sing-box', 'type=ws&path=/a?ed=2048'],
    ['sing-box', 'type=grpc&serviceName=a'],
    ['sing-box', 'security=tls'],
  ])('chooses %s for %s', (engine, query) => {
    expect(compileLink(`${VLESS}?${query}`).engine).toBe(engine);
  });

  test('maps REALITY to Xray', () => {
    const link = `${VLESS}?security=reality&pbk=${PUBLIC_KEY}&sid=01&sni=b.example`;

    expect(compileLink(link).outbound).toEqual({
      protocol: 'vless',
      settings: {
        address: 'a.example.com',
        port: 443,
        id: UUID,
        encryption: 'none',
      },
      streamSettings: {
        network: 'tcp',
        security: 'reality',
        realitySettings: {
          serverName: 'b.example',
          fingerprint: 'chrome',
          publicKey: PUBLIC_KEY,
          shortId: '01',
        },
      },
    });
  });

  test('sends early data in Sec-WebSocket-Protocol', () => {
    const { outbound } = compileLink(`${VLESS}?type=ws&path=/a?ed=2048`);

    expect(outbound.transport).toMatchObject({
      path: '/a',
      max_early_data: 2048,
      early_data_header_name: 'Sec-WebSocket-Protocol',
    });
  });

  test('offers only HTTP/1.1 for WebSocket', () => {
    const { outbound } = compileLink(
      `${VLESS}?type=ws&security=tls&alpn=h2,http/1.1`,
    );

    expect(outbound.tls.alpn).toEqual(['http/1.1']);
  });

  test('omits disabled TLS, on which sing-box panics', () => {
    expect(compileLink(VLESS).outbound.tls).toBeUndefined();
  });

  test('imitates no browser over QUIC', () => {
    expect(
      compileLink('hy2://a.example?fp=chrome').outbound.tls.utls,
    ).toBeUndefined();
  });

  test('writes every hopping port as a range', () => {
    const { outbound } = compileLink('hy2://a.example:443,500-600');

    expect(outbound.server_ports).toEqual(['443:443', '500:600']);
  });
});
