import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../ActionButton';
import Panel from '../Panel';
import Row from '../Row';
import DetailList from './DetailList';
import { ACTION_STYLES, describeAction, describeRule } from './routeActions';
import SiteRuleSheet from './SiteRuleSheet';

/** The core's answer for `host`, and a way to change it. */
export default function RouteResult({ host, route }) {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const serverName =
    route.action === 'proxy' && (route.serverName || t('failures.no-target'));
  return (
    <>
      <Panel aria-live="polite" role="status">
        <Row
          subtitle={host}
          title={describeAction(t, route)}
          {...ACTION_STYLES[route.action]}
        />
      </Panel>
      <DetailList
        details={[
          [t('data.details.rule'), describeRule(t, route)],
          [t('data.details.server'), serverName],
        ]}
      />
      <ActionButton
        icon="call-split"
        label={t('rules.check.change')}
        mode="contained-tonal"
        onPress={() => setIsChanging(true)}
      />
      {isChanging && (
        <SiteRuleSheet
          connection={{ host }}
          onDismiss={() => setIsChanging(false)}
        />
      )}
    </>
  );
}
