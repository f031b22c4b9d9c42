import { assertInputSize } from '../inputLimit';
import { normalizeLongText } from '../text';
import { hasMatchingLine } from '../textChunks';
import { readClashDocument } from './clashDocument';
import { readConfDocument } from './confDocument';

/**
 * Rule text of either dialect, cut into its parts but not yet interpreted.
 * @typedef {Object} RuleDocument
 * @prop {NumberedText[]} ruleLines
 * @prop {boolean} hasRuleSection - false for a list file or bare lines
 * @prop {GroupEntry[]} groups
 * @prop {ProviderEntry[]} providers
 * @prop {{name: string, type: string}[]} proxies - the servers that the text declares
 *
 * @typedef {{line: number, text: string}} NumberedText
 *
 * @typedef {Object} GroupEntry
 * @prop {number} line
 * @prop {string} name
 * @prop {string} type - as written
 * @prop {string[]} memberNames
 * @prop {Object<string, *>} options - by their names in either dialect
 *
 * @typedef {Object} ProviderEntry
 * @prop {string} name
 * @prop {Object<string, *>} options - as in Clash's `rule-providers`
 * @prop {?NumberedText[]} payload - an inline list's entries
 */

const HTML_START = /^\s{0,4096}<[!?a-z]/i;
const CLASH_KEY =
  /^ *["']?(rules?|payload|proxy-groups|rule-providers|proxies)["']? *:(\s|$)/im;

/**
 * @param {import('./problems').ProblemList} problems
 * @param {{needsProxies?: boolean}} [options] - without it, `proxies` may omit servers
 * @returns {Generator<number|undefined, RuleDocument>}
 * @throws {AppError} past the limit on size or on the number of rules
 */
export function* readRuleDocument(rawText, problems, options = {}) {
  assertInputSize(rawText);
  const text = yield* normalizeLongText(rawText);
  if (HTML_START.test(text)) {
    problems.add(1, { reason: 'html' });
    return yield* readConfDocument('', problems);
  }
  return (yield* hasMatchingLine(text, CLASH_KEY))
    ? yield* readClashDocument(text, problems, options)
    : yield* readConfDocument(text, problems);
}
