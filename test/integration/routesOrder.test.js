import { matchRoutes } from '../../scripts/inspect/matchRoutes';
import { compileTunnelConfig } from '../../src/routing';
import {
  APP_PACKAGE,
  createRoutingInput,
  createUserRule,
} from '../support/routingInput';

const TAILNET = {
  domain: 'tail1234.ts.net',
  peerNames: ['nas'],
  routes: ['100.64.0.2/32', '192.168.50.0/24'],
};

/** @returns {string[]} `action by ruleId` for each query, in Germany */
function decideRoutes(options, queries) {
  const { rules, tailscale } = compileTunnelConfig(createRoutingInput(options));
  const defaults = {
    country: 'DE',
    port: 443,
    tailnet: tailscale.enabled ? TAILNET : null,
  };
  return matchRoutes(
    rules,
    queries.map(query => ({ ...defaults, ...query })),
  ).map(({ action, ruleId }) => `${action} by ${ruleId}`);
}

function decideRoute(options, host, query = {}) {
  return decideRoutes(options, [{ host, ...query }])[0];
}

/** @param {Object<string, string>} expectedRoutes - by host */
function expectRoutes(options, expectedRoutes) {
  const queries = Object.keys(expectedRoutes).map(host => ({ host }));
  expect(decideRoutes(options, queries)).toEqual(Object.values(expectedRoutes));
}

describe('neighbouring steps of the rule order', () => {
  const settings = { blockAds: true, tailscaleEnabled: true };

  test('a user rule precedes a config rule', () => {
    const options = {
      rules: [createUserRule({ action: 'reject' })],
      configRules: ['DOMAIN,example.org,DIRECT'],
    };
    expect(decideRoute(options, 'example.org')).toBe('reject by user-rule');
  });

  test('a user rule precedes a Tailscale peer', () => {
    const rules = [createUserRule({ value: 'nas', action: 'reject' })];
    expect(decideRoute({ settings, rules }, 'nas')).toBe('reject by user-rule');
  });

  test('a Tailscale peer precedes a config rule', () => {
    const configRules = ['IP-CIDR,100.64.0.0/10,DIRECT'];
    expect(decideRoute({ settings, configRules }, '100.64.0.2')).toBe(
      'tailscale by builtin:tailscale',
    );
  });

  test('a config rule precedes ad blocking', () => {
    const configRules = ['DOMAIN-SUFFIX,doubleclick.net,PROXY'];
    expect(decideRoute({ settings, configRules }, 'ad.doubleclick.net')).toBe(
      'proxy by config',
    );
  });

  test('ad blocking precedes local', () => {
    expect(decideRoute({ settings }, 'mc.yandex.ru', { country: 'RU' })).toBe(
      'reject by builtin:ads',
    );
  });

  test('local precedes streaming, for a broadcaster at home', () => {
    const queries = ['GB', 'DE'].map(country => ({
      host: 'www.bbc.co.uk',
      country,
    }));
    expect(decideRoutes({}, queries)).toEqual([
      'direct by builtin:local',
      'proxy by builtin:streaming',
    ]);
  });

  test('local leaves a domestic cache to streaming', () => {
    expect(
      decideRoute({}, 'c1.oca.nflxvideo.net', { address: '85.214.132.117' }),
    ).toBe('proxy by builtin:streaming');
  });

  test('streaming leaves casting to LAN', () => {
    expect(
      decideRoute({}, '192.168.1.20', {
        appPackage: 'com.netflix.mediaclient',
      }),
    ).toBe('direct by builtin:lan');
  });

  test('LAN leaves the tailnet range to Tailscale', () => {
    expect(decideRoute({ settings }, '100.99.0.1')).toBe(
      'tailscale by builtin:tailscale',
    );
  });

  test('LAN keeps that range while Tailscale is off', () => {
    expect(decideRoute({}, '100.99.0.1')).toBe('direct by builtin:lan');
  });

  test('the tailnet range precedes the final match', () => {
    expectRoutes(
      { settings },
      {
        '100.127.255.255': 'tailscale by builtin:tailscale',
        '100.128.0.0': 'proxy by builtin:final',
      },
    );
  });

  test("a config's FINAL replaces only the final match", () => {
    expectRoutes(
      { settings, configRules: ['FINAL,DIRECT'] },
      {
        'ad.doubleclick.net': 'reject by builtin:ads',
        'www.netflix.com': 'proxy by builtin:streaming',
        'example.org': 'direct by config',
      },
    );
  });
});

describe('toggles', () => {
  test('with Local direct off, a domestic bank is proxied', () => {
    expect(
      decideRoute({ settings: { localDirect: false } }, 'www.sparkasse.de'),
    ).toBe('proxy by builtin:final');
  });

  test('with Streaming via proxy off, streaming follows the final match', () => {
    const options = { settings: { streamingProxy: false } };
    expect(decideRoute(options, 'www.netflix.com')).toBe(
      'proxy by builtin:final',
    );
    expect(
      decideRoute(
        { ...options, configRules: ['FINAL,DIRECT'] },
        'www.netflix.com',
      ),
    ).toBe('direct by config');
  });
});

describe('modes', () => {
  function createOptions(mode) {
    return {
      settings: { mode, blockAds: true, tailscaleEnabled: true },
      rules: [createUserRule({ action: 'reject' })],
      configRules: ['DOMAIN,config.test,PROXY', 'FINAL,REJECT'],
      subscriptions: [
        {
          url: 'https://Panel.Provider.test:8443/sub?token=1',
          fetchDirectly: true,
        },
        { url: 'https://[2001:db8::1]/sub', fetchDirectly: true },
        { url: 'https://other.test/sub', fetchDirectly: false },
      ],
    };
  }

  test('Global mode proxies everything but the LAN', () => {
    expectRoutes(createOptions('global'), {
      'example.org': 'proxy by builtin:global',
      'config.test': 'proxy by builtin:global',
      'ad.doubleclick.net': 'proxy by builtin:global',
      'www.sparkasse.de': 'proxy by builtin:global',
      '192.168.1.1': 'direct by builtin:lan',
    });
  });

  test('Direct mode proxies nothing', () => {
    expectRoutes(createOptions('direct'), {
      'example.org': 'direct by builtin:direct',
      'config.test': 'direct by builtin:direct',
      'www.netflix.com': 'direct by builtin:direct',
    });
  });

  describe.each(['rule', 'global', 'direct'])('in %s mode', mode => {
    test('peers and subnet routes go by Tailscale', () => {
      expectRoutes(createOptions(mode), {
        nas: 'tailscale by builtin:tailscale',
        '192.168.50.7': 'tailscale by builtin:tailscale',
      });
    });

    test('the app fetches a marked subscription directly', () => {
      const queries = ['panel.provider.test', '2001:db8::1'].map(host => ({
        host,
        appPackage: APP_PACKAGE,
      }));
      expect(decideRoutes(createOptions(mode), queries)).toEqual(
        Array(2).fill('direct by builtin:subscription'),
      );
    });
  });

  test.each([
    ['another app', 'panel.provider.test', 'com.android.chrome'],
    ['an unmarked subscription', 'other.test', APP_PACKAGE],
  ])('"fetch directly" does not apply to %s', (_, host, appPackage) => {
    expect(decideRoute(createOptions('global'), host, { appPackage })).toBe(
      'proxy by builtin:global',
    );
  });
});

test('each kind of config line matches, and the decision quotes it', () => {
  const queriesByCondition = {
    'DOMAIN,a.test': { host: 'a.test' },
    'DOMAIN-SUFFIX,b.test': { host: 'www.b.test' },
    'DOMAIN-KEYWORD,track': { host: 'tracker.test' },
    'DOMAIN-WILDCARD,cdn?.*.test': { host: 'cdn1.c.test' },
    'DOMAIN-REGEX,^ad[0-9]+\\.': { host: 'ad12.test' },
    'IP-CIDR,2001:db8::/32': { host: '2001:db8::1' },
    'GEOIP,CN': { host: 'd.test', resolvedAddresses: ['223.5.5.5'] },
    'DST-PORT,6881-6889': { port: 6885 },
    'SRC-PORT,7777': { sourcePort: 7777 },
    'PROCESS-NAME,com.Slack': { appPackage: 'com.Slack' },
    'RULE-SET,telegram': { host: '149.154.167.51' },
    'AND,((NETWORK,udp),(NOT,((DST-PORT,53))))': { network: 'udp' },
    'OR,((DOMAIN,e.test),(DOMAIN,f.test))': { host: 'f.test' },
  };
  const conditions = Object.keys(queriesByCondition);
  const configRules = conditions.map(condition => `${condition},REJECT`);
  const { rules } = compileTunnelConfig(createRoutingInput({ configRules }));
  const queries = Object.values(queriesByCondition).map(query => ({
    port: 443,
    ...query,
  }));
  expect(
    matchRoutes(rules, queries).map(decision => decision.ruleText),
  ).toEqual(conditions);
});
