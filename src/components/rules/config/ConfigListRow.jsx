import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { decodePercent } from '../../../formats/encodings';
import useFormatters from '../../../hooks/useFormatters';
import { selectRuleLists } from '../../../store/parsedRuleConfig';
import { MAX_RULE_COUNT } from '../../../utils/limits';
import Panel from '../../Panel';
import Row from '../../Row';
import StatusChip from '../../StatusChip';

function getFileName(url) {
  return decodePercent(url.split(/[?#]/)[0].split('/').findLast(Boolean));
}

/** @param {{source: import('../../../types/formats').RuleListSource}} props */
export default function ConfigListRow({ source }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const storedList = useSelector(state =>
    selectRuleLists(state).find(({ id }) => id === source.id),
  );
  const { lastError, lastFetchedAt } = storedList ?? {};

  function describeState() {
    if (!source.conditions && lastFetchedAt) {
      return t('rules.config.listOverLimit', { limit: MAX_RULE_COUNT });
    }
    if (!source.conditions) {
      return t(
        source.url
          ? 'rules.config.listNotDownloaded'
          : 'rules.config.listUnavailable',
      );
    }
    const ruleCount = t('rules.ruleCount', { count: source.conditions.length });
    return lastFetchedAt
      ? `${ruleCount} · ${t('rules.config.updatedAt', { time: formatRelativeTime(lastFetchedAt) })}`
      : ruleCount;
  }

  return (
    <Panel>
      <Row
        icon={source.conditions ? 'playlist-check' : 'playlist-remove'}
        subtitle={describeState()}
        title={source.url ? getFileName(source.url) : source.id}
        titleLines={2}
        tone={source.conditions ? 'secondary' : 'warning'}>
        {lastError && (
          <StatusChip
            icon="alert-circle-outline"
            label={t(lastError.code, lastError.values)}
            style={styles.error}
            tone="error"
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  error: { alignSelf: 'flex-start', marginTop: 4 },
});
