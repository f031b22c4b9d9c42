import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import CardList from '../components/CardList';
import EmptyState from '../components/EmptyState';
import Panel from '../components/Panel';
import Row from '../components/Row';
import Screen from '../components/Screen';
import TailscaleControls from '../components/settings/TailscaleControls';
import useRunThunk from '../hooks/useRunThunk';
import { copyText } from '../store/clipboard';
import { SPACING } from '../utils/theme';

export default function TailscaleScreen() {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const { status, peers } = useSelector(state => state.tunnel.tailscale);
  const isRunning = status === 'running';

  function renderPeer({ item: { name, address, online } }) {
    return (
      <Panel>
        <Row
          accessibilityHint={t('settings.tailscale.copyAddress')}
          icon={online ? 'lan-connect' : 'lan-disconnect'}
          onPress={() => runThunk(copyText(address))}
          subtitle={t(
            `settings.tailscale.${online ? 'peerOnline' : 'peerOffline'}`,
            { address },
          )}
          title={name}
          tone={online ? 'success' : 'neutral'}
        />
      </Panel>
    );
  }

  return (
    <Screen
      isLoading={status === 'connecting'}
      title={t('settings.tailscale.title')}>
      <CardList
        data={isRunning ? peers : []}
        keyExtractor={peer => peer.address}
        ListEmptyComponent={
          isRunning ? (
            <EmptyState
              icon="devices"
              message={t('settings.tailscale.noPeersHint')}
              title={t('settings.tailscale.noPeers')}
            />
          ) : null
        }
        ListHeaderComponent={TailscaleControls}
        ListHeaderComponentStyle={styles.header}
        renderItem={renderPeer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingBottom: SPACING.medium },
});
