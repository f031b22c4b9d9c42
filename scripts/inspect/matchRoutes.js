import { execFileSync } from 'node:child_process';
import { BUILD_TAGS, isGoInstalled } from '../go/toolchain';
import { CORE_DIRECTORY, RULE_DATA_DIRECTORY } from '../paths';
import { buildRuleData } from '../rule-data';

/**
 * Runs the core's matcher on the bundled data, and builds both if needed.
 * @param {import('../../src/types/routing').TunnelRule[]} rules
 * @param {Object[]} queries - as the core's cmd/matchroutes/query.go declares them
 * @returns {{action: string, ruleId: string, ruleText: string, targetId: string}[]}
 */
export function matchRoutes(rules, queries) {
  if (!isGoInstalled()) {
    throw new Error('The matcher needs Go, and "go" is not on PATH');
  }
  buildRuleData();
  const output = execFileSync(
    'go',
    ['run', '-tags', BUILD_TAGS, './cmd/matchroutes', RULE_DATA_DIRECTORY],
    {
      cwd: CORE_DIRECTORY,
      input: JSON.stringify({ rules, queries }),
      maxBuffer: Infinity,
    },
  );
  return JSON.parse(output);
}
