import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useSelector } from 'react-redux';
import useDevice from '../../hooks/useDevice';
import useRunThunk from '../../hooks/useRunThunk';
import { connectTunnel, disconnectTunnel } from '../../store/connection';
import { selectTunnelStatus } from '../../store/selectors';
import { SPACING } from '../../utils/theme';
import Panel from '../Panel';
import SwitchGraphic from '../SwitchGraphic';
import TargetChip from './TargetChip';

const SWITCH_WIDTH = 168;
const SWITCH_HEIGHT = 88;

export default function ConnectionCard({ hasServers }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const runThunk = useRunThunk();
  const { status, enabled } = useSelector(selectTunnelStatus);
  const isRequestPending = useSelector(
    state => state.tunnel.connectRequest === 'pending',
  );
  const isOn = enabled || isRequestPending;
  const isDisabled = !hasServers && !isOn;
  const shownStatus = isRequestPending && !enabled ? 'connecting' : status;

  function toggleConnection() {
    haptics.playToggle(!isOn);
    runThunk(isOn ? disconnectTunnel() : connectTunnel());
  }

  return (
    <Panel isPadded style={styles.card}>
      <TouchableRipple
        aria-checked={isOn}
        aria-label={t('home.connect')}
        borderless
        disabled={isDisabled}
        onPress={toggleConnection}
        role="switch"
        style={[styles.switch, isDisabled && styles.disabled]}>
        <SwitchGraphic
          height={SWITCH_HEIGHT}
          icon="power"
          isOn={isOn}
          width={SWITCH_WIDTH}
        />
      </TouchableRipple>
      <Text
        accessibilityLiveRegion="polite"
        style={styles.status}
        testID="tunnel-status"
        variant="headlineSmall">
        {t(`home.status.${shownStatus}`)}
      </Text>
      {hasServers && <TargetChip />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: SPACING.extraLarge },
  switch: { borderRadius: SWITCH_HEIGHT / 2 },
  disabled: { opacity: 0.38 },
  status: { textAlign: 'center' },
});
