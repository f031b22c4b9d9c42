import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../utils/theme';
import ActionButton from './ActionButton';

/** Sits in the header, where the keyboard cannot cover it. */
export default function SaveButton(buttonProps) {
  const { t } = useTranslation();
  return (
    <ActionButton
      label={t('common.save')}
      mode="contained"
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginEnd: SPACING.small },
});
