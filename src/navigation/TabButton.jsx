import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { TAB_BAR_HEIGHT, TAB_ICONS } from '../utils/theme';

export default function TabButton({ route, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected
    ? colors.onSecondaryContainer
    : colors.onSurfaceVariant;
  const backgroundColor = isSelected
    ? colors.secondaryContainer
    : colors.elevation.level2;

  return (
    <TouchableRipple
      aria-selected={isSelected}
      onPress={() => onPress(route)}
      role="tab"
      style={styles.tab}>
      <>
        <View style={[styles.indicator, { backgroundColor }]}>
          <Icon color={color} size={24} source={TAB_ICONS[route.name]} />
        </View>
        <Text
          adjustsFontSizeToFit
          numberOfLines={1}
          style={[styles.label, { color }]}
          variant="labelMedium">
          {t(`common.tabs.${route.name}`)}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TAB_BAR_HEIGHT,
  },
  // With the default spacing, the longest Russian label overflows at 320 dp.
  label: { letterSpacing: 0 },
  indicator: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: 16 },
});
