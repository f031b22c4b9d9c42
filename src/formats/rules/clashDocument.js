import { isMapping } from '../text';
import { parseYamlSections } from '../yamlSections';
import { assertRuleCount } from './ruleLimit';

/** Clash before 1.0 wrote `Rule:` and `Proxy Group:`. */
const SECTION_KEYS = [
  'rules',
  'rule',
  'payload',
  'proxy-groups',
  'proxy group',
  'rule-providers',
];
const DIRECT_OR_REJECT_PROXY = /\btype["']?: *["']?(direct|reject)/;

/**
 * Reads the Clash and mihomo dialect, or a `payload:` list.
 * @returns {Generator<number|undefined, import('./ruleDocument').RuleDocument>}
 */
export function* readClashDocument(text, problems, { needsProxies }) {
  // A provider's config can list thousands of servers, which rules rarely need.
  const keys =
    needsProxies || DIRECT_OR_REJECT_PROXY.test(text)
      ? [...SECTION_KEYS, 'proxies']
      : SECTION_KEYS;
  const { proxies, ...sections } = yield* parseYamlSections(text, keys, {
    onItemCount: assertRuleCount,
  });
  for (const { errorLines } of Object.values(sections)) {
    errorLines.forEach(line => problems.add(line, { reason: 'invalid-yaml' }));
  }
  const ruleSection = sections.rules ?? sections.rule;
  const groupSection = sections['proxy-groups'] ?? sections['proxy group'];
  return {
    ruleLines: readRuleLines(ruleSection ?? sections.payload, problems),
    hasRuleSection: Boolean(ruleSection),
    groups: readGroups(groupSection, problems),
    providers: readProviders(sections['rule-providers'], problems),
    proxies: [proxies?.value].flat().filter(hasNameAndType),
  };
}

function isText(value) {
  return typeof value === 'string' && value !== '';
}

function hasNameAndType(value) {
  return isMapping(value) && isText(value.name) && isText(value.type);
}

/** Calls `visitItem(value, line)` for each item of a section that must be a list. */
function visitItems(section, problems, visitItem) {
  if (Array.isArray(section?.value)) {
    section.value.forEach((value, index) =>
      visitItem(value, section.itemLines[index]),
    );
  } else if (section?.value) {
    problems.add(section.line, { reason: 'invalid-yaml' });
  }
}

function readRuleLines(section, problems) {
  const ruleLines = [];
  visitItems(section, problems, (value, line) => {
    if (isText(value)) {
      ruleLines.push({ line, text: value });
    } else {
      problems.add(line, { reason: 'not-a-rule' });
    }
  });
  return ruleLines;
}

function readGroups(section, problems) {
  const groups = [];
  visitItems(section, problems, (value, line) => {
    const memberNames = [value?.proxies ?? []].flat();
    if (hasNameAndType(value) && memberNames.every(isText)) {
      const { name, type } = value;
      groups.push({ line, name, type, memberNames, options: value });
    } else {
      problems.add(line, { reason: 'invalid-group' });
    }
  });
  return groups;
}

function readProviders(section, problems) {
  if (!section?.value) {
    return [];
  }
  const { line, value } = section;
  if (!isMapping(value) || !Object.values(value).every(isMapping)) {
    problems.add(line, { reason: 'invalid-yaml' });
    return [];
  }
  return Object.entries(value).map(([name, options]) => ({
    name,
    options,
    payload: Array.isArray(options.payload)
      ? options.payload.filter(isText).map(text => ({ line, text }))
      : null,
  }));
}
