import {
  compileTunnelConfig,
  findRoutingProblems,
  resolveConfigGroups,
} from '../../../src/routing';
import {
  createGroup,
  createRoutingInput,
  createServer,
} from '../../support/routingInput';

const SELECTED_TARGET = { action: 'proxy' };

/** The config's one rule has the policy `Media`. */
function createInput(configGroups, options) {
  return createRoutingInput({
    servers: [
      createServer('hk1', 'HK 01'),
      createServer('hk2', 'hk 02 trial'),
      createServer('jp', 'Tokyo'),
    ],
    settings: { selectedTargetId: 'jp' },
    configRules: ['DOMAIN,a.test,Media'],
    configGroups,
    ...options,
  });
}

function resolveOutcome(configGroups, options) {
  const [{ action, targetId }] = compileTunnelConfig(
    createInput(configGroups, options),
  ).rules;
  return { action, targetId };
}

function listMemberIds(configGroups) {
  return compileTunnelConfig(createInput(configGroups)).groups.at(-1).memberIds;
}

describe('a policy name', () => {
  test('finds a stored group in any letter case', () => {
    const groups = [createGroup('stored', ['jp'], { name: 'MEDIA' })];
    expect(resolveOutcome([], { groups }).targetId).toBe('stored');
  });

  test('uses the selected target when it is unknown', () => {
    expect(resolveOutcome([])).toEqual(SELECTED_TARGET);
  });

  test('is reported when it is unknown', () => {
    expect(findRoutingProblems(createInput([])).unknownPolicyNames).toEqual([
      'Media',
    ]);
  });
});

describe('a Select group', () => {
  const configGroups = ['Media = select, DIRECT, HK 01'];

  test('starts on its first member', () => {
    expect(resolveOutcome(configGroups)).toEqual({ action: 'direct' });
  });

  test('follows the saved choice', () => {
    expect(
      resolveOutcome(configGroups, { groupSelections: { Media: 'HK 01' } })
        .targetId,
    ).toBe('hk1');
  });

  test('does not go direct when the saved choice is gone', () => {
    expect(
      resolveOutcome(configGroups, { groupSelections: { Media: 'Paris' } }),
    ).toEqual(SELECTED_TARGET);
  });

  test('does not go direct when its first member is unknown', () => {
    expect(resolveOutcome(['Media = select, Paris, DIRECT'])).toEqual(
      SELECTED_TARGET,
    );
  });

  test('follows a nested Select group', () => {
    expect(
      resolveOutcome(['Media = select, Ads', 'Ads = select, REJECT']),
    ).toEqual({ action: 'reject' });
  });

  test('is listed with its members and its choice', () => {
    const input = createInput(
      [
        'Media = select, DIRECT, include-all-proxies=true, policy-regex-filter=Tokyo',
      ],
      {
        groupSelections: { Media: 'Tokyo' },
      },
    );
    expect(resolveConfigGroups(input)).toEqual([
      {
        id: 'config:Media',
        name: 'Media',
        type: 'select',
        memberLabels: ['DIRECT', 'Tokyo'],
        selectedLabel: 'Tokyo',
      },
    ]);
  });
});

describe('a Fastest or Fallback group', () => {
  test('becomes a tunnel group with default test options', () => {
    const config = compileTunnelConfig(
      createInput(['Media = url-test, Tokyo, HK 01']),
    );
    expect(config.groups).toEqual([
      {
        id: config.rules[0].targetId,
        name: 'Media',
        type: 'fastest',
        memberIds: ['jp', 'hk1'],
        selectedId: null,
        testUrl: config.testUrl,
        intervalSec: 60,
        toleranceMs: 50,
      },
    ]);
  });

  test('never fails over to DIRECT', () => {
    expect(listMemberIds(['Media = fallback, HK 01, DIRECT'])).toEqual(['hk1']);
  });

  test('reads PROXY as the selected target', () => {
    expect(listMemberIds(['Media = fallback, PROXY, HK 01'])).toEqual([
      'jp',
      'hk1',
    ]);
  });

  test.each([
    ['HK', ['hk1']],
    ['(?i)hk', ['hk1', 'hk2']],
    ['^(?!.*trial)', ['hk1', 'jp']],
  ])('takes the servers that pass the filter %s', (filter, expectedIds) => {
    expect(
      listMemberIds([`Media = url-test, policy-regex-filter=${filter}`]),
    ).toEqual(expectedIds);
  });

  test('uses the selected target when none of its servers exists', () => {
    expect(resolveOutcome(['Media = fallback, Paris, DIRECT'])).toEqual(
      SELECTED_TARGET,
    );
  });

  test('is left out when no rule reaches it', () => {
    const input = createInput([
      'Media = select, DIRECT, Auto',
      'Auto = url-test, Tokyo',
    ]);
    expect(compileTunnelConfig(input).groups).toEqual([]);
  });
});
