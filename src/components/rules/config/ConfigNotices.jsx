import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { findRoutingProblems } from '../../../routing';
import { selectRuleConfig } from '../../../store/parsedRuleConfig';
import { selectConfiguration } from '../../../store/selectors';
import NoticeCard from '../../NoticeCard';
import useParsedRuleConfig from './useParsedRuleConfig';

const MAX_LISTED_NAMES = 5;

/** Says where the active config does not apply as written. */
export default function ConfigNotices() {
  const { t } = useTranslation();
  const configuration = useSelector(selectConfiguration);
  const lastError = useSelector(state => selectRuleConfig(state)?.lastError);
  const parsedRuleConfig = useParsedRuleConfig();
  if (!parsedRuleConfig) {
    return null;
  }
  const { missingListIds, isFinalOverridden, unknownPolicyNames } =
    findRoutingProblems({ configuration, parsedRuleConfig });

  return (
    <>
      {lastError && (
        <NoticeCard
          message={t('rules.config.updateFailedHint', {
            cause: t(lastError.code, lastError.values),
          })}
          title={t('rules.config.updateFailed')}
          tone="error"
        />
      )}
      {missingListIds.length > 0 && (
        <NoticeCard
          message={t(
            isFinalOverridden
              ? 'rules.config.finalOverridden'
              : 'rules.config.missingListsHint',
          )}
          title={t('rules.config.missingLists', {
            count: missingListIds.length,
          })}
          tone="warning"
        />
      )}
      {unknownPolicyNames.length > 0 && (
        <NoticeCard
          message={t('rules.config.unknownPoliciesHint', {
            names: unknownPolicyNames.slice(0, MAX_LISTED_NAMES).join(', '),
          })}
          title={t('rules.config.unknownPolicies', {
            count: unknownPolicyNames.length,
          })}
          tone="warning"
        />
      )}
    </>
  );
}
