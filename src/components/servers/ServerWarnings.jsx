import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import StatusChip from '../StatusChip';

/** Marks a server whose certificate check is off, or that its provider dropped. */
export default function ServerWarnings({ server }) {
  const { t } = useTranslation();
  if (!server.params.insecure && !server.stale) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {server.params.insecure && (
        <StatusChip
          icon="lock-open-alert-outline"
          label={t('servers.row.insecure')}
          tone="warning"
        />
      )}
      {server.stale && (
        <StatusChip
          icon="cloud-off-outline"
          label={t('servers.row.stale')}
          tone="warning"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
