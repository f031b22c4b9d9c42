import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../utils/theme';
import FieldError from './FieldError';

/**
 * A react-hook-form text field with its error or `hint` under it. Other props
 * go to Paper's TextInput.
 * @param {Object} props
 * @param {{icon: string, label: string, onPress: Function}} [props.action] - a button at the field's end
 */
export default function FormField({
  control,
  name,
  rules,
  label,
  hint,
  isSecret = false,
  action,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const [isRevealed, setIsRevealed] = useState(false);

  const revealAction = {
    icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
    label: t(isRevealed ? 'common.hide' : 'common.show'),
    onPress: () => setIsRevealed(!isRevealed),
  };
  const shownAction = isSecret ? revealAction : action;
  const button = shownAction && (
    <TextInput.Icon
      accessibilityLabel={shownAction.label}
      forceTextInputFocus={false}
      icon={shownAction.icon}
      onPress={shownAction.onPress}
      style={styles.button}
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
        right={button}
        secureTextEntry={isSecret && !isRevealed}
        value={field.value ?? ''}
        {...inputProps}
      />
      <FieldError error={fieldState.error} />
      {Boolean(hint) && !fieldState.error && (
        <HelperText type="info">{hint}</HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
