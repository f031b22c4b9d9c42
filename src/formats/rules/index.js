export { isHttpUrl, parseDestination } from './destination';
export { fillRuleLists } from './listContents';
export { countRules, parseRuleConfig } from './ruleConfig';
export { parseRuleList } from './ruleList';
export { listRuleScopes } from './ruleScopes';
export { parseRuleValue } from './userRuleValue';
