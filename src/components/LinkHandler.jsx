import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAppLink } from '../formats/appLinks';
import useDevice from '../hooks/useDevice';
import useRunThunk from '../hooks/useRunThunk';
import useSetting from '../hooks/useSetting';
import ConfirmDialog from './ConfirmDialog';

/** Acts on links opened from outside. A control link without the key asks first. */
export default function LinkHandler() {
  const { t } = useTranslation();
  const { links, tunnel } = useDevice();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const [controlKey] = useSetting('controlKey');
  const [pendingCommand, setPendingCommand] = useState(null);

  function runCommand(command) {
    setPendingCommand(null);
    runThunk(() => tunnel.runCommand(command));
  }

  const handleLink = useEffectEvent(url => {
    const link = parseAppLink(url);
    if (link.type === 'import') {
      navigation.dispatch(
        StackActions.push('Import', { source: 'link', text: url }),
      );
    } else if (link.type === 'automation') {
      navigation.navigate('Automation');
    } else if (link.type === 'control' && link.key === controlKey) {
      runCommand(link.command);
    } else if (link.type === 'control') {
      setPendingCommand(link.command);
    }
  });

  useEffect(() => links.subscribe(url => handleLink(url)), [links]);

  if (!pendingCommand) {
    return null;
  }
  return (
    <ConfirmDialog
      confirmLabel={t('settings.controlLink.allow')}
      message={t('settings.controlLink.message')}
      onConfirm={() => runCommand(pendingCommand)}
      onDismiss={() => setPendingCommand(null)}
      title={t(`settings.controlLink.${pendingCommand}`)}
      visible
    />
  );
}
