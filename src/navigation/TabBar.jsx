import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import TabButton from './TabButton';

/** Material 3's navigation bar. Paper's has a fixed height that clips large text. */
export default function TabBar({ navigation, state, insets }) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.elevation.level2,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          isSelected={index === state.index}
          navigation={navigation}
          route={route}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
});
