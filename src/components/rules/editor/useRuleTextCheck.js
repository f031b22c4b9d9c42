import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { countRules } from '../../../formats/rules';
import { checkRuleText } from '../../../store/parsedRuleConfig';
import { toErrorData } from '../../../utils/AppError';
import { createTaskQueue } from '../../../utils/createTaskQueue';
import { joinPages } from '../../../utils/pagedText';

const DEBOUNCE_MS = 500;

/**
 * @typedef {Object} RuleTextCheck
 * @prop {import('../../../types/formats').LineProblem[]} errors
 * @prop {import('../../../types/formats').LineProblem[]} warnings
 * @prop {?number} ruleCount - null before the first check
 * @prop {string} [text] - the text that was checked
 * @prop {import('../../../types/formats').ErrorData} [limitError]
 */

const UNCHECKED = { errors: [], warnings: [], ruleCount: null };

/**
 * Parses the whole text whenever typing pauses, one parse at a time.
 * @returns {RuleTextCheck}
 */
export default function useRuleTextCheck(pagedText) {
  const dispatch = useDispatch();
  const [enqueueTask] = useState(createTaskQueue);
  const [check, setCheck] = useState(UNCHECKED);

  useEffect(() => {
    let isCurrent = true;
    async function runCheck() {
      const text = joinPages(pagedText);
      if (!isCurrent || text === check.text) {
        return;
      }
      const result = await dispatch(checkRuleText(text)).then(
        parsedConfig => ({
          errors: parsedConfig.errors,
          warnings: parsedConfig.warnings,
          ruleCount: countRules(parsedConfig),
        }),
        error => ({ ...UNCHECKED, limitError: toErrorData(error) }),
      );
      if (isCurrent) {
        setCheck({ ...result, text });
      }
    }
    const timer = setTimeout(() => enqueueTask(runCheck), DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [check.text, dispatch, enqueueTask, pagedText]);

  return check;
}
