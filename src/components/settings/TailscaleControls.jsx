import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useRunThunk from '../../hooks/useRunThunk';
import useSetting from '../../hooks/useSetting';
import { copyText } from '../../store/clipboard';
import { signOutTailscale } from '../../store/tailscale';
import ConfirmDialog from '../ConfirmDialog';
import NoticeCard from '../NoticeCard';
import Panel from '../Panel';
import Row from '../Row';
import SectionTitle from '../SectionTitle';
import SwitchRow from '../SwitchRow';
import TailscaleSignIn from './TailscaleSignIn';
import UrlSettingRow from './UrlSettingRow';

/** Everything above the Tailscale screen's list of peers. */
export default function TailscaleControls() {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const { status, problem, address } = useSelector(
    state => state.tunnel.tailscale,
  );
  const [isEnabled, setIsEnabled] = useSetting('tailscaleEnabled');
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const isRunning = status === 'running';

  function confirmSignOut() {
    setIsConfirmingSignOut(false);
    runThunk(signOutTailscale());
  }

  return (
    <>
      <Panel>
        <SwitchRow
          icon="lan"
          onChange={setIsEnabled}
          subtitle={t(`settings.tailscale.status.${status}`)}
          title={t('settings.tailscale.enable')}
          value={isEnabled}
        />
        {isRunning ? (
          <Row
            accessibilityHint={t('settings.tailscale.copyAddress')}
            icon="cellphone"
            onPress={() => runThunk(copyText(address))}
            subtitle={address}
            title={t('settings.tailscale.thisPhone')}
          />
        ) : (
          <UrlSettingRow
            icon="server-network"
            settingKey="tailscaleControlUrl"
          />
        )}
        {isEnabled && status !== 'needsLogin' && (
          <Row
            icon="logout"
            onPress={() => setIsConfirmingSignOut(true)}
            title={t('settings.tailscale.signOut')}
          />
        )}
      </Panel>
      {!isEnabled && (
        <NoticeCard message={t('settings.tailscale.explanation')} />
      )}
      {problem !== '' && (
        <NoticeCard
          message={t(`settings.tailscale.problems.${problem}`)}
          tone="warning"
        />
      )}
      {isEnabled && !isRunning && <TailscaleSignIn />}
      {isRunning && <SectionTitle title={t('settings.tailscale.peers')} />}
      <ConfirmDialog
        confirmLabel={t('settings.tailscale.signOut')}
        isDestructive
        message={t('settings.tailscale.signOutMessage')}
        onConfirm={confirmSignOut}
        onDismiss={() => setIsConfirmingSignOut(false)}
        title={t('settings.tailscale.signOutTitle')}
        visible={isConfirmingSignOut}
      />
    </>
  );
}
