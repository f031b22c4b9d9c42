import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import OptionSheet from '../OptionSheet';

const ADD_ACTIONS = {
  paste: {
    icon: 'content-paste',
    route: 'Import',
    params: { source: 'paste' },
  },
  scan: { icon: 'qrcode-scan', route: 'Import', params: { source: 'scan' } },
  subscription: { icon: 'cloud-download-outline', route: 'SubscriptionEditor' },
  file: { icon: 'file-outline', route: 'Import', params: { source: 'file' } },
  manual: { icon: 'pencil-outline', route: 'ServerEditor' },
  group: { icon: 'layers-outline', route: 'GroupEditor', tone: 'tertiary' },
};

export default function AddSheet({ canAddGroup, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = Object.entries(ADD_ACTIONS)
    .filter(([value]) => value !== 'group' || canAddGroup)
    .map(([value, { icon, tone }]) => ({
      value,
      icon,
      tone,
      label: t(`servers.add.${value}`),
    }));

  function openScreen(value) {
    const { route, params = {} } = ADD_ACTIONS[value];
    navigation.navigate(route, params);
  }

  return (
    <OptionSheet
      onSelect={openScreen}
      options={options}
      title={t('servers.add.title')}
      {...sheetProps}
    />
  );
}
