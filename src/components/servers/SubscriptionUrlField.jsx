import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import useRunThunk from '../../hooks/useRunThunk';
import { readImportText } from '../../store/serverImport';
import { MIN_TOUCH_SIZE } from '../../utils/theme';
import FormField from '../FormField';
import { extractSubscriptionUrl } from './subscriptionForm';

const MAX_URL_LENGTH = 8000;

/** The URL field of the subscription editor, with a Paste button. */
export default function SubscriptionUrlField({ form }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();

  async function pasteUrl(dispatch) {
    const text = await dispatch(readImportText('paste'));
    const url = extractSubscriptionUrl(text.trim().slice(0, MAX_URL_LENGTH));
    form.setValue('url', url, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormField
      control={form.control}
      hint={t('servers.subscriptionEditor.urlHint')}
      inputMode="url"
      label={t('servers.subscriptionEditor.url')}
      maxLength={MAX_URL_LENGTH}
      name="url"
      right={
        <TextInput.Icon
          accessibilityLabel={t('import.sources.paste')}
          forceTextInputFocus={false}
          icon="content-paste"
          onPress={() => runThunk(pasteUrl)}
          style={styles.pasteButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  pasteButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
