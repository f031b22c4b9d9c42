import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import useRunThunk from '../../hooks/useRunThunk';
import { connectTunnel, selectConnectionProblem } from '../../store/connection';
import NoticeCard from '../NoticeCard';

/** Says why no traffic flows, and offers the next step. */
export default function ConnectionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const problem = useSelector(selectConnectionProblem, shallowEqual);

  switch (problem?.source) {
    case 'tunnel':
      return (
        <NoticeCard
          actions={[
            {
              label: t('common.retry'),
              onPress: () => runThunk(connectTunnel()),
            },
          ]}
          message={t(`failures.${problem.code}`)}
          title={t([`home.problems.${problem.code}`, 'home.problems.engine'])}
          tone="error"
        />
      );
    case 'network':
      return (
        <NoticeCard
          icon="wifi-off"
          message={t('home.offlineHint')}
          title={t('home.problems.offline')}
          tone="warning"
        />
      );
    case 'target':
      return (
        <NoticeCard
          actions={[
            {
              label: t('home.chooseServer'),
              onPress: () => navigation.navigate('Servers'),
            },
          ]}
          message={t(
            `home.targetFailures.${problem.code}`,
            t(`failures.${problem.code}`),
          )}
          title={t('home.problems.target')}
          tone="error"
        />
      );
    default:
      return null;
  }
}
