import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme';
import IconAction from '../IconAction';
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

/** The header's Add button and its sheet. */
export default function AddButton({ canAddGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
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
    <>
      <IconAction
        icon="plus"
        label={t('common.add')}
        mode="contained"
        onPress={() => setIsOpen(true)}
        selected
        style={styles.button}
      />
      <OptionSheet
        onDismiss={() => setIsOpen(false)}
        onSelect={openScreen}
        options={options}
        title={t('servers.add.title')}
        visible={isOpen}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginEnd: SPACING.small },
});
