import { AppError } from '../../utils/AppError';
import { MAX_RULE_COUNT } from '../../utils/limits';

/** Throws an AppError if `ruleCount` exceeds MAX_RULE_COUNT. */
export function assertRuleCount(ruleCount) {
  if (ruleCount > MAX_RULE_COUNT) {
    throw new AppError('errors.limit.ruleCount', { count: MAX_RULE_COUNT });
  }
}
