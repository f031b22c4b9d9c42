import { AppError } from '../../utils/AppError';
import { parseListEntries } from './listEntries';
import { ProblemList } from './problems';
import { readRuleDocument } from './ruleDocument';

/**
 * Reads a downloaded RULE-SET, DOMAIN-SET or rule provider, as text or as a
 * YAML `payload:`. The user cannot edit it, so a malformed line is a warning.
 * @param {string} text
 * @param {import('../../types/formats').RuleListSource['behavior']} behavior
 * @returns {Generator<number|undefined, {conditions: import('../../types/formats').RuleCondition[], warnings: import('../../types/formats').LineProblem[]}>}
 * @throws {AppError} past a limit, or if `text` has no well-formed entry
 */
export function* parseRuleList(text, behavior) {
  const problems = new ProblemList();
  const { ruleLines } = yield* readRuleDocument(text, problems);
  const conditions = yield* parseListEntries(ruleLines, behavior, problems);
  const { errors, warnings } = problems;
  if (conditions.length === 0 && warnings.length === 0) {
    const isHtml = errors[0]?.reason === 'html';
    throw new AppError(isHtml ? 'rules.errors.html' : 'rules.errors.noRules');
  }
  return { conditions, warnings: [...errors, ...warnings] };
}
