import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { RULE_DATA_DIRECTORY } from '../../scripts/paths';
import {
  AD_HOSTS,
  NEVER_BLOCKED_HOSTS,
  ROUTES_BY_COUNTRY,
  ROUTES_IN_EVERY_COUNTRY,
} from '../fixtures/routing/expectedRoutes';

function splitHosts(text) {
  return text.split(/\s+/);
}

function runInspect(routeArguments) {
  return spawnSync(
    'npm',
    ['run', '-s', 'inspect', '--', 'route', ...routeArguments],
    { encoding: 'utf8' },
  );
}

function inspectRoutes(options, hosts) {
  const { status, stdout, stderr } = runInspect([...options, ...hosts]);
  if (status !== 0) {
    throw new Error(`inspect exited with status ${status}: ${stderr}`);
  }
  return stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

function listRejectedHosts(options, hosts) {
  return inspectRoutes(['--country', 'DE', ...options], hosts)
    .filter(route => route.action === 'reject')
    .map(route => route.host);
}

describe.each(Object.keys(ROUTES_BY_COUNTRY))('in %s', country => {
  const expectedRoutes = [ROUTES_BY_COUNTRY[country], ROUTES_IN_EVERY_COUNTRY]
    .flatMap(Object.entries)
    .flatMap(([action, hosts]) =>
      splitHosts(hosts).map(host => ({ host, action })),
    );

  test(`${expectedRoutes.length} hosts take their expected routes`, () => {
    const routes = inspectRoutes(
      ['--country', country],
      expectedRoutes.map(route => route.host),
    );
    expect(routes).toMatchObject(expectedRoutes);
  });
});

describe('ad blocking', () => {
  const adHosts = splitHosts(AD_HOSTS);

  test('is off by default', () => {
    expect(listRejectedHosts([], adHosts)).toEqual([]);
  });

  test('rejects ads and trackers, and no site', () => {
    const hosts = [...adHosts, ...splitHosts(NEVER_BLOCKED_HOSTS)];
    expect(listRejectedHosts(['--block-ads'], hosts)).toEqual(adHosts);
  });

  test('covers at least 100,000 domains', () => {
    const table = fs.readFileSync(
      path.join(RULE_DATA_DIRECTORY, 'ads.tsv'),
      'utf8',
    );
    expect(table.match(/\tblock$/gm).length).toBeGreaterThanOrEqual(100_000);
  });
});

describe('the command', () => {
  test('prints the host as typed, the action and the rule', () => {
    expect(
      inspectRoutes(
        ['--country', 'de'],
        ['WWW.Sparkasse.DE.', 'https://example.org/a'],
      ),
    ).toEqual([
      { host: 'WWW.Sparkasse.DE.', action: 'direct', rule: 'DOMAIN-SUFFIX,de' },
      { host: 'https://example.org/a', action: 'proxy', rule: 'FINAL' },
    ]);
  });

  test.each([
    [['--country', 'Germany', 'example.org'], '"Germany"'],
    [['--country', 'DE', 'not a host'], '"not a host"'],
  ])('refuses %j and names the argument', (routeArguments, expectedText) => {
    expect(runInspect(routeArguments)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedText),
    });
  });
});
