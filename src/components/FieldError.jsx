import { useTranslation } from 'react-i18next';
import { HelperText } from 'react-native-paper';

/** Shows and announces a react-hook-form error whose message is a translation key. */
export default function FieldError({ error }) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <HelperText accessibilityLiveRegion="polite" role="alert" type="error">
      {t(error.message)}
    </HelperText>
  );
}
