import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useRunThunk from '../../hooks/useRunThunk';
import { updateSubscription } from '../../store/subscriptions';
import { SPACING } from '../../utils/theme';
import NoticeCard from '../NoticeCard';

/** Why the last refresh failed, and what the user can try. */
export default function RefreshFailure({ subscription }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const { id, lastError, fetchDirectly } = subscription;
  const editAction = {
    label: t('common.edit'),
    onPress: () =>
      navigation.navigate('SubscriptionEditor', { subscriptionId: id }),
  };
  const fetchDirectlyAction = {
    label: t('servers.subscription.fetchDirectly'),
    onPress: () => runThunk(updateSubscription(id, { fetchDirectly: true })),
  };
  return (
    <NoticeCard
      actions={fetchDirectly ? [editAction] : [editAction, fetchDirectlyAction]}
      message={t(lastError.code, lastError.values)}
      style={styles.notice}
      title={t('servers.subscription.failed')}
      tone="error"
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.medium, marginVertical: SPACING.small },
});
