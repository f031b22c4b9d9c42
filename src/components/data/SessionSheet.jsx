import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useFormatters from '../../hooks/useFormatters';
import { selectSessions } from '../../store/sessions';
import NoticeCard from '../NoticeCard';
import DetailList from '../rules/DetailList';
import { describeAction, describeRule } from '../rules/routeActions';
import SiteRuleSheet from '../rules/SiteRuleSheet';

/** One connection's details, live for as long as the log holds it, and its lasting choices. */
export default function SessionSheet({ openedSession, appLabel, onDismiss }) {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime, formatNumber } = useFormatters();
  const session =
    useSelector(state =>
      selectSessions(state).find(({ id }) => id === openedSession.id),
    ) ?? openedSession;
  const { failure, durationMs } = session;
  const duration =
    durationMs < 1000
      ? t('common.units.milliseconds', { value: formatNumber(durationMs) })
      : t('data.details.seconds', { value: formatNumber(durationMs / 1000) });

  return (
    <SiteRuleSheet
      appLabel={appLabel}
      connection={session}
      description={describeAction(t, session)}
      notice={
        failure && (
          <NoticeCard
            message={failure.detail}
            title={t(`failures.${failure.code}`)}
            tone="warning"
          />
        )
      }
      onDismiss={onDismiss}>
      <DetailList
        details={[
          [t('data.details.rule'), describeRule(t, session)],
          [t('data.details.app'), appLabel],
          [t('data.details.address'), session.ip],
          [
            t('data.details.port'),
            `${session.network.toUpperCase()} ${session.port}`,
          ],
          [t('data.details.started'), formatDateTime(session.startedAt)],
          [
            t('data.details.duration'),
            session.open ? t('data.details.open') : duration,
          ],
          [t('data.details.sent'), formatBytes(session.upBytes)],
          [t('data.details.received'), formatBytes(session.downBytes)],
        ]}
      />
    </SiteRuleSheet>
  );
}
