import { useTranslation } from 'react-i18next';
import useRunThunk from '../../hooks/useRunThunk';
import { readImportText } from '../../store/serverImport';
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
      action={{
        icon: 'content-paste',
        label: t('import.sources.paste'),
        onPress: () => runThunk(pasteUrl),
      }}
      control={form.control}
      hint={t('servers.subscriptionEditor.urlHint')}
      inputMode="url"
      label={t('servers.subscriptionEditor.url')}
      maxLength={MAX_URL_LENGTH}
      name="url"
    />
  );
}
