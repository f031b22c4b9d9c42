import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isHttpUrl } from '../../formats/rules';
import ActionButton from '../ActionButton';
import FormField from '../FormField';
import Sheet from '../Sheet';

function validateResolverUrl(text) {
  const url = text.trim();
  const isValid = url.startsWith('https://') && isHttpUrl(url);
  return isValid || 'rules.resolver.invalidUrl';
}

/** It stays mounted while hidden, so that a dismissal loses no typed text. */
export default function CustomResolverSheet({ url, onSave, ...sheetProps }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ values: { url } });
  const saveUrl = handleSubmit(values => onSave(values.url.trim()));
  return (
    <Sheet title={t('rules.resolver.customTitle')} {...sheetProps}>
      <FormField
        control={control}
        hint={t('rules.resolver.customHint')}
        inputMode="url"
        label={t('rules.resolver.url')}
        name="url"
        onSubmitEditing={saveUrl}
        rules={{ validate: validateResolverUrl }}
      />
      <ActionButton
        label={t('common.save')}
        mode="contained"
        onPress={saveUrl}
      />
    </Sheet>
  );
}
