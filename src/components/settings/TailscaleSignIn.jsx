import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useDevice from '../../hooks/useDevice';
import useRunThunk from '../../hooks/useRunThunk';
import { signInTailscale } from '../../store/tailscale';
import ActionButton from '../ActionButton';
import FormField from '../FormField';
import Sheet from '../Sheet';

export default function TailscaleSignIn() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const runThunk = useRunThunk();
  const { status, loginUrl } = useSelector(state => state.tunnel.tailscale);
  const [isAwaitingUrl, setIsAwaitingUrl] = useState(false);
  const [isKeySheetOpen, setIsKeySheetOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { authKey: '' },
  });

  useEffect(() => {
    if (isAwaitingUrl && loginUrl) {
      setIsAwaitingUrl(false);
      runThunk(() => links.openUrl(loginUrl));
    }
  }, [isAwaitingUrl, links, loginUrl, runThunk]);

  async function signInWithBrowser() {
    setIsAwaitingUrl(true);
    if (!loginUrl && !(await runThunk(signInTailscale('')))) {
      setIsAwaitingUrl(false);
    }
  }

  const submitKey = handleSubmit(({ authKey }) => {
    setIsKeySheetOpen(false);
    reset();
    runThunk(signInTailscale(authKey.trim()));
  });

  // It stays mounted while connecting, which precedes the sign-in URL.
  if (status !== 'needsLogin') {
    return null;
  }
  return (
    <>
      <ActionButton
        icon="open-in-new"
        label={t('settings.tailscale.signInWithBrowser')}
        loading={isAwaitingUrl}
        mode="contained"
        onPress={signInWithBrowser}
      />
      <ActionButton
        icon="key-outline"
        label={t('settings.tailscale.useKey')}
        mode="contained-tonal"
        onPress={() => setIsKeySheetOpen(true)}
      />
      <Sheet
        description={t('settings.tailscale.keyHint')}
        onDismiss={() => setIsKeySheetOpen(false)}
        title={t('settings.tailscale.useKey')}
        visible={isKeySheetOpen}>
        <FormField
          control={control}
          isSecret
          label={t('settings.tailscale.key')}
          name="authKey"
          onSubmitEditing={submitKey}
          rules={{
            validate: key =>
              key.trim() !== '' || 'settings.tailscale.keyRequired',
          }}
        />
        <ActionButton
          label={t('settings.tailscale.signIn')}
          mode="contained"
          onPress={submitKey}
        />
      </Sheet>
    </>
  );
}
