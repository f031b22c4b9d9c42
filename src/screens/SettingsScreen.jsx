import { useTranslation } from 'react-i18next';
import NavigationRow from '../components/NavigationRow';
import OptionRow from '../components/OptionRow';
import Panel from '../components/Panel';
import { createRefreshIntervalOptions } from '../components/refreshIntervals';
import ResolverRow from '../components/rules/ResolverRow';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SectionTitle from '../components/SectionTitle';
import BackupRow from '../components/settings/BackupRow';
import ConnectionSettings from '../components/settings/ConnectionSettings';
import LanguageRow from '../components/settings/LanguageRow';
import RestoreRow from '../components/settings/RestoreRow';
import UrlSettingRow from '../components/settings/UrlSettingRow';
import usePendingTask from '../hooks/usePendingTask';
import useSetting from '../hooks/useSetting';
import { TAB_ICONS } from '../utils/theme';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [isPending, trackTask] = usePendingTask();
  const [refreshInterval, setRefreshInterval] = useSetting(
    'refreshIntervalHours',
  );

  return (
    <Screen
      isLoading={isPending}
      tabIcon={TAB_ICONS.Settings}
      title={t('common.tabs.Settings')}>
      <ScrollContent>
        <SectionTitle title={t('settings.sections.connection')} />
        <ConnectionSettings />

        <SectionTitle title={t('settings.sections.network')} />
        <Panel>
          <OptionRow
            icon="update"
            onChange={setRefreshInterval}
            options={createRefreshIntervalOptions(t, refreshInterval)}
            title={t('settings.refreshInterval')}
            value={refreshInterval}
          />
          <ResolverRow />
          <UrlSettingRow icon="ip-network-outline" settingKey="probeUrl" />
          <UrlSettingRow icon="speedometer" settingKey="testUrl" />
        </Panel>

        <SectionTitle title={t('settings.sections.backup')} />
        <Panel>
          <BackupRow disabled={isPending} trackTask={trackTask} />
          <RestoreRow disabled={isPending} trackTask={trackTask} />
        </Panel>

        <SectionTitle title={t('settings.sections.app')} />
        <Panel>
          <LanguageRow />
          <NavigationRow
            icon="information-outline"
            onPress={() => navigation.navigate('About')}
            subtitle={t('settings.about.hint')}
            title={t('settings.about.title')}
          />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
