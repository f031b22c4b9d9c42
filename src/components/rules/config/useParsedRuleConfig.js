import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import useRunThunk from '../../../hooks/useRunThunk';
import {
  loadParsedRuleConfig,
  selectRuleConfig,
  selectRuleLists,
} from '../../../store/parsedRuleConfig';

/** @returns {?import('../../../types/formats').ParsedRuleConfig} null while no active config is parsed */
export default function useParsedRuleConfig() {
  const runThunk = useRunThunk();
  const config = useSelector(selectRuleConfig);
  const storedLists = useSelector(selectRuleLists);
  const [parsedRuleConfig, setParsedRuleConfig] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    runThunk(async dispatch => {
      const result = await dispatch(loadParsedRuleConfig());
      if (isCurrent) {
        setParsedRuleConfig(result);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [config, runThunk, storedLists]);

  return config?.active ? parsedRuleConfig : null;
}
