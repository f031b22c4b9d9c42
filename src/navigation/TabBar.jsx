import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { yieldToEventLoop } from '../utils/timeSlicing';
import TabButton from './TabButton';

/** Material 3's navigation bar. Paper's has a fixed height that clips large text. */
export default function TabBar({ navigation, state, insets }) {
  const { colors } = useTheme();
  const [pendingRoute, setPendingRoute] = useState(null);
  const selectedRoute = pendingRoute ?? state.routes[state.index];
  const barStyle = {
    backgroundColor: colors.elevation.level2,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  async function openTab(route) {
    // The event lets the open tab scroll to its top.
    navigation.emit({ type: 'tabPress', target: route.key });
    // The indicator moves before the navigators and the new screen render.
    setPendingRoute(route);
    await yieldToEventLoop();
    navigation.navigate(route.name);
    setPendingRoute(null);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(route => (
        <TabButton
          key={route.key}
          isSelected={route.key === selectedRoute.key}
          onPress={openTab}
          route={route}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
});
