import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../utils/theme';

/**
 * A react-hook-form text field with its error or `hint` under it. The error's
 * message is a translation key. Other props go to Paper's TextInput.
 */
export default function FormField({
  control,
  name,
  rules,
  label,
  hint,
  isSecret = false,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const [isRevealed, setIsRevealed] = useState(false);

  const revealButton = (
    <TextInput.Icon
      accessibilityLabel={t(isRevealed ? 'common.hide' : 'common.show')}
      forceTextInputFocus={false}
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.revealButton}
    />
  );

  return (
    <View>
      <TextInput
        ref={field.ref}
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        error={fieldState.invalid}
        label={label}
        mode="outlined"
        onBlur={field.onBlur}
        onChangeText={field.onChange}
        right={isSecret && revealButton}
        secureTextEntry={isSecret && !isRevealed}
        value={field.value ?? ''}
        {...inputProps}
      />
      {fieldState.error ? (
        <HelperText role="alert" type="error">
          {t(fieldState.error.message)}
        </HelperText>
      ) : (
        Boolean(hint) && <HelperText type="info">{hint}</HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  revealButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
