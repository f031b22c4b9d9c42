import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useDevice from '../../hooks/useDevice';
import useModeOptions from '../../hooks/useModeOptions';
import useRunThunk from '../../hooks/useRunThunk';
import useSetting from '../../hooks/useSetting';
import NavigationRow from '../NavigationRow';
import OptionRow from '../OptionRow';
import Panel from '../Panel';
import SwitchRow from '../SwitchRow';

export default function ConnectionSettings() {
  const { t } = useTranslation();
  const { tunnel } = useDevice();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const modeOptions = useModeOptions();
  const [alwaysOn, setAlwaysOn] = useSetting('alwaysOn');
  const [mode, setMode] = useSetting('mode');
  const [excludedApps] = useSetting('excludedApps');
  const [tailscaleState] = useSetting('tailscaleState');

  return (
    <Panel>
      <SwitchRow
        icon="infinity"
        onChange={setAlwaysOn}
        subtitle={t('settings.alwaysOnHint')}
        title={t('settings.alwaysOn')}
        value={alwaysOn}
      />
      <NavigationRow
        icon="shield-lock-outline"
        isExternal
        onPress={() => runThunk(() => tunnel.openVpnSettings())}
        subtitle={t('settings.killSwitchHint')}
        title={t('settings.killSwitch')}
      />
      <OptionRow
        icon="call-split"
        onChange={setMode}
        options={modeOptions}
        title={t('common.routingMode')}
        value={mode}
      />
      <NavigationRow
        icon="apps"
        onPress={() => navigation.navigate('Apps')}
        subtitle={
          excludedApps.length > 0
            ? t('settings.apps.excludedCount', { count: excludedApps.length })
            : t('settings.apps.hint')
        }
        title={t('settings.apps.title')}
      />
      <NavigationRow
        icon="lan"
        onPress={() => navigation.navigate('Tailscale')}
        subtitle={t(`settings.tailscale.status.${tailscaleState}`)}
        title={t('settings.tailscale.title')}
      />
      <NavigationRow
        icon="robot-outline"
        onPress={() => navigation.navigate('Automation')}
        subtitle={t('settings.automation.hint')}
        title={t('settings.automation.title')}
      />
    </Panel>
  );
}
