import { parseRuleConfig, parseRuleList } from '../../src/formats/rules';
import { DEFAULT_SETTINGS } from '../../src/utils/defaultSettings';
import { runToCompletion } from '../../src/utils/timeSlicing';

export const APP_PACKAGE = 'app.wayfork';

export function createServer(id, name = id) {
  return {
    id,
    name,
    protocol: 'socks5',
    host: '127.0.0.1',
    port: 1080,
    params: {},
    subscriptionId: null,
    position: 0,
    stale: false,
  };
}

export function createGroup(id, memberIds, fields = {}) {
  return {
    id,
    name: id,
    type: 'select',
    memberIds,
    selectedId: null,
    testUrl: 'http://127.0.0.1/generate_204',
    intervalSec: 60,
    toleranceMs: 50,
    ...fields,
  };
}

export function createUserRule(fields = {}) {
  return {
    id: 'user-rule',
    order: 0,
    matchType: 'domainSuffix',
    value: 'example.org',
    action: 'proxy',
    targetId: null,
    source: 'user',
    ...fields,
  };
}

/**
 * Builds the argument of `compileTunnelConfig`.
 * @param {Object} [options] - also any collection of a Configuration
 * @param {Object} [options.settings] - changes to the defaults
 * @param {string[]} [options.configRules] - the active config's [Rule] lines
 * @param {string[]} [options.configGroups] - its [Proxy Group] lines
 * @param {Object<string, string>} [options.groupSelections]
 * @param {Object<string, string>} [options.listTextsByUrl] - its downloaded lists
 */
export function createRoutingInput({
  settings,
  configRules,
  configGroups = [],
  groupSelections = {},
  listTextsByUrl = {},
  ...collections
} = {}) {
  return {
    configuration: {
      servers: [],
      subscriptions: [],
      groups: [],
      rules: [],
      ruleConfigs: configRules ? [{ active: true, groupSelections }] : [],
      ruleLists: [],
      settings: { ...DEFAULT_SETTINGS, ...settings },
      ...collections,
    },
    parsedRuleConfig: configRules
      ? parseConfigLines(configGroups, configRules, listTextsByUrl)
      : null,
    environment: {
      simCountry: null,
      localeCountry: null,
      packageName: APP_PACKAGE,
    },
  };
}

function parseConfigLines(groupLines, ruleLines, listTextsByUrl) {
  const text = ['[Proxy Group]', ...groupLines, '[Rule]', ...ruleLines].join(
    '\n',
  );
  const parsed = runToCompletion(parseRuleConfig(text, { targetNames: [] }));
  if (parsed.errors.length > 0) {
    throw new Error(`Invalid test config: ${JSON.stringify(parsed.errors)}`);
  }
  const lists = parsed.lists.map(list => {
    const listText = listTextsByUrl[list.url];
    const parsedList =
      listText && runToCompletion(parseRuleList(listText, list.behavior));
    return parsedList ? { ...list, conditions: parsedList.conditions } : list;
  });
  return { ...parsed, lists };
}
