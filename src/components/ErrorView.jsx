import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';

/** Fills the screen when the app cannot show anything else. */
export default function ErrorView({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon="alert-circle-outline" message={message} title={title}>
        <ActionButton
          label={t('common.tryAgain')}
          mode="contained"
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
