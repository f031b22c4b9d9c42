import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AddServerButtons from '../components/AddServerButtons';
import EmptyState from '../components/EmptyState';
import ConnectionCard from '../components/home/ConnectionCard';
import ConnectionNotice from '../components/home/ConnectionNotice';
import ExitAddressCard from '../components/home/ExitAddressCard';
import ModeChips from '../components/home/ModeChips';
import RatesCard from '../components/home/RatesCard';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { selectServers } from '../store/selectors';
import { TAB_ICONS } from '../utils/theme';

export default function HomeScreen() {
  const { t } = useTranslation();
  const hasServers = useSelector(state => selectServers(state).length > 0);
  return (
    <Screen tabIcon={TAB_ICONS.Home} title={t('common.appName')}>
      <ScrollContent>
        <ConnectionCard hasServers={hasServers} />
        <ConnectionNotice />
        {hasServers ? (
          <>
            <ModeChips />
            <RatesCard />
            <ExitAddressCard />
          </>
        ) : (
          <EmptyState
            icon="server-plus"
            message={t('home.empty.message')}
            title={t('home.empty.title')}>
            <AddServerButtons />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
