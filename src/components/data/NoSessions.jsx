import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectTunnelStatus } from '../../store/selectors';
import ActionButton from '../ActionButton';
import EmptyScreen from '../EmptyScreen';

export default function NoSessions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useSelector(state => selectTunnelStatus(state).enabled);
  return (
    <EmptyScreen
      icon="swap-vertical"
      message={t(
        isEnabled ? 'data.empty.connected' : 'data.empty.disconnected',
      )}
      title={t('data.empty.title')}>
      {!isEnabled && (
        <ActionButton
          label={t('data.empty.action')}
          mode="contained-tonal"
          onPress={() => navigation.navigate('Home')}
        />
      )}
    </EmptyScreen>
  );
}
