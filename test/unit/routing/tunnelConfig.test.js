import { compileTunnelConfig, findRoutingProblems } from '../../../src/routing';
import {
  createGroup,
  createRoutingInput,
  createServer,
  createUserRule,
} from '../../support/routingInput';

const servers = [createServer('a'), createServer('b')];

function compileConfig(options) {
  return compileTunnelConfig(createRoutingInput({ servers, ...options }));
}

function listRuleIds(options) {
  return compileConfig(options).rules.map(rule => rule.id);
}

describe('rule order', () => {
  test('the defaults leave out ad blocking and Tailscale', () => {
    expect(listRuleIds()).toEqual([
      'builtin:local',
      'builtin:streaming',
      'builtin:lan',
      'builtin:final',
    ]);
  });

  test.each([
    ['localDirect', 'builtin:local'],
    ['streamingProxy', 'builtin:streaming'],
  ])('turning %s off only removes %s', (setting, ruleId) => {
    expect(listRuleIds({ settings: { [setting]: false } })).toEqual(
      listRuleIds().filter(id => id !== ruleId),
    );
  });

  test('user rules are sorted by their order', () => {
    const rules = [
      createUserRule({ id: 'second', order: 10 }),
      createUserRule({ id: 'first', order: -2 }),
    ];
    expect(listRuleIds({ rules }).slice(0, 2)).toEqual(['first', 'second']);
  });
});

describe('targets', () => {
  test('a rule keeps a target that exists', () => {
    const rules = [createUserRule({ targetId: 'b' })];
    expect(compileConfig({ rules }).rules[0]).toMatchObject({
      action: 'proxy',
      targetId: 'b',
    });
  });

  describe.each([
    ['a deleted server', 'deleted'],
    ['an empty group', 'empty'],
  ])('%s', (_, targetId) => {
    const options = {
      groups: [createGroup('empty', ['deleted'])],
      rules: [
        createUserRule({ targetId }),
        createUserRule({ id: 'other', order: 1 }),
      ],
      settings: { selectedTargetId: targetId },
    };

    test('makes its rule use the selected target', () => {
      const [{ action, targetId: compiledTargetId }] =
        compileConfig(options).rules;
      expect([action, compiledTargetId]).toEqual(['proxy', undefined]);
    });

    test('marks its rule', () => {
      const { ruleIdsWithoutTarget } = findRoutingProblems(
        createRoutingInput(options),
      );
      expect(ruleIdsWithoutTarget).toEqual(['user-rule']);
    });

    test('cannot be selected, and the final match stays a proxy', () => {
      const config = compileConfig(options);
      expect(config.selectedTargetId).toBeNull();
      expect(config.rules.at(-1).action).toBe('proxy');
    });
  });

  test('a group loses its deleted member and the choice of it', () => {
    const groups = [
      createGroup('group', ['deleted', 'b'], { selectedId: 'deleted' }),
    ];
    expect(compileConfig({ groups }).groups).toMatchObject([
      { memberIds: ['b'], selectedId: null },
    ]);
  });

  test('a group that holds only empty groups is left out', () => {
    const groups = [createGroup('outer', ['inner']), createGroup('inner', [])];
    expect(compileConfig({ groups }).groups).toEqual([]);
  });

  test('a cycle of groups is broken', () => {
    const groups = [
      createGroup('outer', ['inner']),
      createGroup('inner', ['outer', 'a']),
    ];
    expect(compileConfig({ groups }).groups).toMatchObject([
      { id: 'inner', memberIds: ['a'] },
      { id: 'outer', memberIds: ['inner'] },
    ]);
  });
});

test('the config carries the countries that only JavaScript knows', () => {
  const input = createRoutingInput({ settings: { pinnedCountry: 'BE' } });
  const environment = {
    ...input.environment,
    simCountry: 'DE',
    localeCountry: 'GB',
  };
  expect(compileTunnelConfig({ ...input, environment }).country).toEqual({
    pinned: 'BE',
    sim: 'DE',
    locale: 'GB',
  });
});

describe('memoization', () => {
  test('a settings change reuses the server list', () => {
    expect(compileConfig({ settings: { blockAds: true } }).servers).toBe(
      compileConfig().servers,
    );
  });

  test('adding a server reuses the other servers', () => {
    const config = compileConfig({ servers: [...servers, createServer('c')] });
    expect(config.servers[0]).toBe(compileConfig().servers[0]);
  });

  test("a server change reuses a rule config's conditions", () => {
    const input = createRoutingInput({ configRules: ['DOMAIN,a.test,DIRECT'] });
    const configuration = { ...input.configuration, servers };
    expect(
      compileTunnelConfig({ ...input, configuration }).rules[0].conditions,
    ).toBe(compileTunnelConfig(input).rules[0].conditions);
  });
});
