/** Reasons for a malformed line. Any of them blocks saving. */
export const ERROR_REASONS = [
  'duplicate-group',
  'group-cycle',
  'group-too-deep',
  'html',
  'invalid-cidr',
  'invalid-domain',
  'invalid-group',
  'invalid-group-option',
  'invalid-logic',
  'invalid-port',
  'invalid-regex',
  'invalid-section',
  'invalid-url',
  'invalid-yaml',
  'line-too-long',
  'missing-policy',
  'missing-value',
  'not-a-rule',
  'unknown-group-type',
  'unknown-rule-type',
];

/** Reasons for a well-formed line that cannot apply as written. */
export const WARNING_REASONS = [
  'after-final',
  'empty-group',
  'invalid-app',
  'invalid-keyword',
  'no-policies',
  'outside-section',
  'unknown-country',
  'unknown-list',
  'unknown-member',
  'unknown-option',
  'unknown-policy',
  'unmatchable-domain',
  'unsupported-group-type',
  'unsupported-regex',
  'unsupported-rule-type',
];

const ERROR_REASON_SET = new Set(ERROR_REASONS);
const MAX_DETAIL_LENGTH = 80;

export function isErrorReason(reason) {
  return ERROR_REASON_SET.has(reason);
}

/** Collects the problems of one text, as errors or warnings by their reason. */
export class ProblemList {
  errors = [];
  warnings = [];

  /** @param {{reason: string, detail?: string}} problem */
  add(line, { reason, detail }) {
    const problems = isErrorReason(reason) ? this.errors : this.warnings;
    problems.push(
      detail === undefined
        ? { line, reason }
        : { line, reason, detail: redactDetail(detail) },
    );
  }

  sortByLine() {
    const compareLines = (first, second) => first.line - second.line;
    return {
      warnings: this.warnings.sort(compareLines),
      errors: this.errors.sort(compareLines),
    };
  }
}

/** A URL or share link in the wrong field can hold a token or password. */
function redactDetail(detail) {
  return detail.slice(0, MAX_DETAIL_LENGTH).replace(/:\/\/.*/, '://…');
}
