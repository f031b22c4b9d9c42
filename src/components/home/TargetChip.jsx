import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import {
  selectSelectedServerId,
  selectSelectedTarget,
  selectTarget,
} from '../../store/selectors';
import NavigationRow from '../NavigationRow';
import Panel from '../Panel';
import TargetAvatar from '../TargetAvatar';
import { describeServer, getTargetTitle } from '../targetLabels';

/** The selected server or group. It leads to the Servers tab. */
export default function TargetChip() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const target = useSelector(selectSelectedTarget);
  const server = useSelector(state =>
    selectTarget(state, selectSelectedServerId(state)),
  );
  const latency = useSelector(state => state.latencies[server?.id]);

  function getRowProps() {
    if (!target) {
      return { icon: 'server', title: t('home.chooseServer') };
    }
    const details = [
      target.memberIds ? server?.name : describeServer(target),
      latency?.alive &&
        t('common.units.milliseconds', { value: latency.latencyMs }),
    ];
    return {
      leading: <TargetAvatar target={target} />,
      title: getTargetTitle(target),
      subtitle: details.filter(Boolean).join(' · '),
    };
  }

  return (
    <Panel style={[styles.chip, { backgroundColor: colors.surface }]}>
      <NavigationRow
        accessibilityHint={t('home.chooseServer')}
        onPress={() => navigation.navigate('Servers')}
        subtitleLines={2}
        titleLines={2}
        {...getRowProps()}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'stretch' },
});
