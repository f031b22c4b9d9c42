import { generateServers } from '../../bench/inputs/generateServers';
import { DEFAULT_SETTINGS } from '../../src/utils/defaultSettings';

const TIME = Date.UTC(2027, 0, 1);
const LIST_URL = 'https://rules.example.com/video.list';
const DOWNLOAD_ERROR = {
  code: 'errors.download.status',
  values: { status: 403 },
};

/**
 * A valid configuration that uses every table and leaves few fields null.
 * @returns {import('../../src/types/configuration').Configuration}
 */
export function createConfiguration({
  seed = 1,
  serverCount = 12,
  ruleCount = 3,
} = {}) {
  const { servers } = generateServers({
    count: serverCount,
    seed,
    ruleCount: 0,
  });
  return {
    servers: servers.map((draft, index) => ({
      ...draft,
      id: `server-${index}`,
      subscriptionId: index % 2 === 0 ? null : 'subscription',
      position: index / 2,
      stale: index === 1,
    })),
    subscriptions: [
      {
        id: 'subscription',
        name: 'Провайдер 机场 🇩🇪',
        url: 'https://provider.example.com/list?token=0123',
        intervalHours: 6,
        lastRefreshAt: TIME,
        lastAttemptAt: TIME + 1,
        uploadBytes: 0,
        downloadBytes: 2 ** 33,
        totalBytes: 2 ** 50,
        expiresAt: TIME + 2,
        lastError: DOWNLOAD_ERROR,
        status: 'failed',
        fetchDirectly: true,
        userAgent: 'clash.meta',
        deviceId: '0123',
      },
    ],
    groups: [
      {
        id: 'fallback',
        name: 'Reliable',
        type: 'fallback',
        memberIds: ['server-1', 'server-0'],
        selectedId: null,
        testUrl: 'https://test.example.com/',
        intervalSec: 60,
        toleranceMs: 50,
      },
      {
        id: 'select',
        name: "'); DROP TABLE servers; --",
        type: 'select',
        memberIds: ['server-2', 'fallback'],
        selectedId: 'fallback',
        testUrl: 'https://test.example.com/',
        intervalSec: 300,
        toleranceMs: 0,
      },
    ],
    rules: Array.from({ length: ruleCount }, (_, index) => ({
      id: `rule-${index}`,
      order: -1 - index,
      matchType: 'domainSuffix',
      value: `site-${index}.example.com`,
      action: ['proxy', 'direct', 'reject'][index % 3],
      targetId: index % 3 === 0 ? 'fallback' : null,
      source: 'user',
    })),
    ruleConfigs: [
      {
        id: 'config',
        text: `[Proxy Group]\nVideo = select, PROXY, DIRECT\n[Rule]\nRULE-SET,${LIST_URL},Video\n`,
        remoteUrl: 'https://rules.example.com/main.conf',
        autoUpdateHours: 24,
        lastFetchedAt: TIME,
        lastAttemptAt: TIME,
        lastError: null,
        active: true,
        groupSelections: { Video: 'DIRECT' },
      },
    ],
    ruleLists: [
      {
        id: LIST_URL,
        text: 'DOMAIN-SUFFIX,video.example.com\n',
        lastFetchedAt: TIME,
        lastAttemptAt: TIME + 1,
        lastError: DOWNLOAD_ERROR,
      },
    ],
    settings: {
      ...DEFAULT_SETTINGS,
      selectedTargetId: 'select',
      alwaysOn: false,
      blockAds: true,
      pinnedCountry: 'BE',
      probeUrl: 'https://probe.example.com/',
      testUrl: 'https://test.example.com/',
      resolverUrl: 'https://dns.example.com/dns-query',
      controlKey: 'control-key',
      excludedApps: ['com.example.bank'],
      language: 'ru',
    },
  };
}

/** The change that adds all of `configuration` to an empty store. */
export function toConfigurationChange({ settings, ...collections }) {
  const entries = Object.entries(collections).map(([name, upsert]) => [
    name,
    { upsert },
  ]);
  return { ...Object.fromEntries(entries), settings };
}
