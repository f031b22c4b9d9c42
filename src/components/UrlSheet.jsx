import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';
import FormField from './FormField';
import Sheet from './Sheet';

/**
 * Edits one URL. It stays mounted while hidden, so that a dismissal loses no
 * typed text. `children` go under its Save button.
 * @param {Object} props
 * @param {(url: string) => true|string} props.validateUrl - returns the error's translation key
 */
export default function UrlSheet({
  label,
  url,
  validateUrl,
  onSave,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ values: { url } });
  const saveUrl = handleSubmit(values => onSave(values.url.trim()));
  return (
    <Sheet {...sheetProps}>
      <FormField
        control={control}
        inputMode="url"
        label={label}
        name="url"
        onSubmitEditing={saveUrl}
        rules={{ validate: text => validateUrl(text.trim()) }}
      />
      <ActionButton
        label={t('common.save')}
        mode="contained"
        onPress={saveUrl}
      />
      {children}
    </Sheet>
  );
}
