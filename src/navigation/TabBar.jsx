import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { TAB_BAR_HEIGHT, TAB_ICONS } from '../utils/theme';

/** Material 3's navigation bar. Paper's has a fixed height that clips large text. */
export default function TabBar({ navigation, state, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.elevation.level2,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function openTab(route) {
    // The event lets the open tab scroll to its top.
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  function renderTab(route, index) {
    const isSelected = index === state.index;
    const color = isSelected
      ? colors.onSecondaryContainer
      : colors.onSurfaceVariant;
    const backgroundColor = isSelected
      ? colors.secondaryContainer
      : barStyle.backgroundColor;
    return (
      <TouchableRipple
        key={route.key}
        aria-selected={isSelected}
        onPress={() => openTab(route)}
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

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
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
