import { findGroupProblem } from '../groupGraph';
import { isValidRegex } from './conditionValues';
import { isWebUrl } from '../importLinks';

/** @typedef {import('./ruleDocument').GroupEntry} GroupEntry */

const GROUP_TYPES = new Map([
  ['select', 'select'],
  ['url-test', 'fastest'],
  ['load-balance', 'fastest'],
  ['smart', 'fastest'],
  ['random', 'fastest'],
  ['fallback', 'fallback'],
]);
const UNSUPPORTED_GROUP_TYPES = ['relay', 'ssid', 'subnet'];
const INCLUDE_ALL_FLAGS = [
  'include-all',
  'include-all-proxies',
  'include-all-providers',
];

/**
 * Reports and drops the groups of an unusable type or a repeated name.
 * @param {GroupEntry[]} entries
 */
export function filterUsableGroups(entries, problems) {
  const names = new Set();
  return entries.filter(({ line, name, type }) => {
    if (names.has(name)) {
      problems.add(line, { reason: 'duplicate-group', detail: name });
      return false;
    }
    names.add(name);
    if (GROUP_TYPES.has(type.toLowerCase())) {
      return true;
    }
    const reason = UNSUPPORTED_GROUP_TYPES.includes(type.toLowerCase())
      ? 'unsupported-group-type'
      : 'unknown-group-type';
    problems.add(line, { reason, detail: type });
    return false;
  });
}

/**
 * @param {GroupEntry[]} entries - from `filterUsableGroups`
 * @param {import('./policies').PolicyResolver} policies
 * @returns {Generator<undefined, import('../../types/formats').ConfigGroup[]>}
 */
export function* parseGroups(entries, policies, problems) {
  const groups = [];
  for (const entry of entries) {
    const reportProblem = (reason, detail) =>
      problems.add(entry.line, { reason, detail });
    groups.push(parseGroup(entry, policies, reportProblem));
    yield;
  }
  checkNesting(groups, problems);
  return groups;
}

function parseGroup(entry, policies, reportProblem) {
  const { line, name, type, options } = entry;

  function readOption(key, isValid) {
    const value = options[key] || null;
    if (value === null || (typeof value === 'string' && isValid(value))) {
      return value;
    }
    reportProblem('invalid-group-option', key);
    return null;
  }
  function readInteger(key) {
    const text = readOption(key, value => /^\d{1,9}$/.test(value));
    return text === null ? null : Number(text);
  }
  // mihomo separates alternative filters with backticks.
  function readFilter(key) {
    return readOption(key, isValidRegex)?.replaceAll('`', '|') ?? null;
  }

  const filter = readFilter('filter') ?? readFilter('policy-regex-filter');
  const includeAll = includesStoredServers(entry, filter);
  if (entry.memberNames.length === 0 && !includeAll) {
    reportProblem('empty-group', name);
  }
  return {
    line,
    name,
    type: GROUP_TYPES.get(type.toLowerCase()),
    members: parseMembers(entry, policies, reportProblem),
    includeAll,
    filter,
    excludeFilter: readFilter('exclude-filter'),
    testUrl: readOption('url', isWebUrl),
    intervalSec: readInteger('interval') || null,
    toleranceMs: readInteger('tolerance'),
  };
}

/** The stored servers stand in for the server lists that a group refers to. */
function includesStoredServers({ memberNames, options }, filter) {
  return Boolean(
    options.use ||
    options['policy-path'] ||
    options['include-other-group'] ||
    INCLUDE_ALL_FLAGS.some(flag =>
      ['true', 'True', '1'].includes(options[flag]),
    ) ||
    (filter && memberNames.length === 0),
  );
}

/** The default choice comes first, since a Select group starts on its first member. */
function parseMembers({ name, memberNames, options }, policies, reportProblem) {
  const defaultLabel = memberNames.find(
    (label, index) =>
      label === options['policy-select-name'] || `${index}` === options.select,
  );
  const labels = new Set([defaultLabel, ...memberNames].filter(Boolean));
  const members = [...labels].map(label => ({
    ...policies.resolvePolicy(label, name),
    label,
  }));
  const unknownLabels = members
    .filter(member => !policies.isKnownPolicy(member))
    .map(member => member.label);
  if (unknownLabels.length > 0) {
    reportProblem('unknown-member', unknownLabels.join(', '));
  }
  return members;
}

function checkNesting(groups, problems) {
  const problem = findGroupProblem(
    groups.map(({ line, name, members }) => ({
      line,
      id: name,
      memberIds: members.map(member => member.name),
    })),
  );
  if (problem) {
    problems.add(problem.group.line, {
      reason: `group-${problem.reason}`,
      detail: problem.group.id,
    });
  }
}
