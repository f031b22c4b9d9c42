import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardList from '../components/CardList';
import ConfirmDialog from '../components/ConfirmDialog';
import IconAction from '../components/IconAction';
import ConfigGroupRow from '../components/rules/config/ConfigGroupRow';
import ConfigListRow from '../components/rules/config/ConfigListRow';
import ConfigSummary from '../components/rules/config/ConfigSummary';
import DeleteConfigAction from '../components/rules/config/DeleteConfigAction';
import NoConfig from '../components/rules/config/NoConfig';
import RemoteConfigSheet from '../components/rules/config/RemoteConfigSheet';
import useParsedRuleConfig from '../components/rules/config/useParsedRuleConfig';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import usePendingTask from '../hooks/usePendingTask';
import useRunThunk from '../hooks/useRunThunk';
import { resolveConfigGroups } from '../routing';
import { selectRuleConfig } from '../store/parsedRuleConfig';
import { hasLocalEdits, refreshRuleConfig } from '../store/ruleConfig';
import { selectConfiguration } from '../store/selectors';

/** @returns {{type: 'heading'|'group'|'list', key: string, value: *}[]} */
function listConfigItems(configuration, parsedRuleConfig) {
  const valuesByType = {
    group: resolveConfigGroups({ configuration, parsedRuleConfig }),
    list: parsedRuleConfig?.lists ?? [],
  };
  return Object.entries(valuesByType)
    .filter(([, values]) => values.length > 0)
    .flatMap(([type, values]) => [
      { type: 'heading', key: type, value: `rules.config.headings.${type}` },
      ...values.map(value => ({ type, key: `${type}:${value.id}`, value })),
    ]);
}

export default function RuleConfigScreen({ navigation }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const configuration = useSelector(selectConfiguration);
  const config = useSelector(selectRuleConfig);
  const parsedRuleConfig = useParsedRuleConfig();
  const [isEditingUrl, setIsEditingUrl] = useState(false);
  const [isConfirmingUpdate, setIsConfirmingUpdate] = useState(false);
  const [isUpdating, trackUpdate] = usePendingTask();
  const items = useMemo(
    () => listConfigItems(configuration, parsedRuleConfig),
    [configuration, parsedRuleConfig],
  );
  const canUpdate = Boolean(
    config?.remoteUrl || parsedRuleConfig?.lists.some(list => list.url),
  );

  function updateConfig() {
    setIsConfirmingUpdate(false);
    trackUpdate(runThunk(refreshRuleConfig()));
  }

  function requestUpdate() {
    if (config?.remoteUrl && hasLocalEdits(config)) {
      setIsConfirmingUpdate(true);
    } else {
      updateConfig();
    }
  }

  function renderItem({ item: { type, value } }) {
    if (type === 'heading') {
      return <SectionTitle title={t(value)} />;
    }
    return type === 'group' ? (
      <ConfigGroupRow group={value} />
    ) : (
      <ConfigListRow source={value} />
    );
  }

  const editHandlers = {
    onEditText: () => navigation.navigate('RuleConfigEditor'),
    onEditUrl: () => setIsEditingUrl(true),
  };
  const actions = config && (
    <>
      {canUpdate && (
        <IconAction
          disabled={isUpdating}
          icon="refresh"
          label={t('rules.config.update')}
          onPress={requestUpdate}
        />
      )}
      <DeleteConfigAction />
    </>
  );

  return (
    <Screen
      actions={actions}
      isLoading={isUpdating || Boolean(config?.active && !parsedRuleConfig)}
      title={t('rules.config.title')}>
      {config ? (
        <CardList
          data={items}
          getItemType={item => item.type}
          keyExtractor={item => item.key}
          ListHeaderComponent={
            <ConfigSummary
              config={config}
              parsedRuleConfig={parsedRuleConfig}
              {...editHandlers}
            />
          }
          renderItem={renderItem}
        />
      ) : (
        <NoConfig {...editHandlers} />
      )}
      <RemoteConfigSheet
        onDismiss={() => setIsEditingUrl(false)}
        visible={isEditingUrl}
      />
      <ConfirmDialog
        confirmLabel={t('rules.text.replace')}
        isDestructive
        message={t('rules.remote.replaceMessage')}
        onConfirm={updateConfig}
        onDismiss={() => setIsConfirmingUpdate(false)}
        title={t('rules.remote.replaceTitle')}
        visible={isConfirmingUpdate}
      />
    </Screen>
  );
}
