import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';
import EmptyScreen from './EmptyScreen';

/** Fills the screen when the app cannot show anything else. */
export default function ErrorView({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyScreen icon="alert-circle-outline" message={message} title={title}>
      <ActionButton
        label={t('common.tryAgain')}
        mode="contained"
        onPress={onRetry}
      />
    </EmptyScreen>
  );
}
