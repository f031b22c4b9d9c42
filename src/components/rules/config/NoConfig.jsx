import { useTranslation } from 'react-i18next';
import ActionButton from '../../ActionButton';
import EmptyScreen from '../../EmptyScreen';

export default function NoConfig({ onEditText, onEditUrl }) {
  const { t } = useTranslation();
  return (
    <EmptyScreen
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
    </EmptyScreen>
  );
}
