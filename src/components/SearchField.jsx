import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../utils/theme';
import IconAction from './IconAction';

/** A search box. Paper's Searchbar has 40 dp buttons, one of which does nothing. */
export default function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.elevation.level3 },
        style,
      ]}>
      <Icon color={colors.onSurfaceVariant} size={24} source="magnify" />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        cursorColor={colors.primary}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        numberOfLines={1}
        onChangeText={onChangeText}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        role="searchbox"
        style={[styles.input, fonts.bodyLarge, { color: colors.onSurface }]}
        value={value}
        {...inputProps}
      />
      {value !== '' && (
        <IconAction
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.medium,
    marginVertical: SPACING.small,
    paddingStart: SPACING.large,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.medium,
  },
});
