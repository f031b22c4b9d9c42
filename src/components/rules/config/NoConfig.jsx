import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import ActionButton from '../../ActionButton';
import EmptyState from '../../EmptyState';

export default function NoConfig({ onEditText, onEditUrl }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="code-braces"
        message={t('rules.config.emptyHint')}
        title={t('rules.config.empty')}>
        <ActionButton
          icon="pencil-outline"
          label={t('rules.config.write')}
          mode="contained"
          onPress={onEditText}
        />
        <ActionButton
          icon="cloud-download-outline"
          label={t('rules.remote.title')}
          mode="contained-tonal"
          onPress={onEditUrl}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
