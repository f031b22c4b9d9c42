import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';

/** The ways to add a first server, for an EmptyState. */
export default function AddServerButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ActionButton
        icon="content-paste"
        label={t('home.empty.paste')}
        mode="contained"
        onPress={() => navigation.navigate('Import', { source: 'paste' })}
      />
      <ActionButton
        icon="qrcode-scan"
        label={t('home.empty.scan')}
        mode="contained-tonal"
        onPress={() => navigation.navigate('Import', { source: 'scan' })}
      />
      <ActionButton
        icon="cloud-download-outline"
        label={t('home.empty.subscribe')}
        mode="contained-tonal"
        onPress={() => navigation.navigate('SubscriptionEditor', {})}
      />
    </>
  );
}
