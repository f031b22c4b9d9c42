import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';

const BORDER_WIDTH = 2;

/** Draws a Material 3 switch at any size. The enclosing control handles input. */
export default function SwitchGraphic({
  isOn,
  icon = isOn ? 'check' : 'close',
  width = 52,
  height = 32,
}) {
  const { colors } = useTheme();
  const thumbSize = height * 0.75;
  const trackStyle = {
    width,
    height,
    borderRadius: height / 2,
    padding: (height - thumbSize) / 2 - BORDER_WIDTH,
    backgroundColor: isOn ? colors.primary : colors.surfaceVariant,
    borderColor: isOn ? colors.primary : colors.outline,
  };
  const thumbStyle = {
    width: thumbSize,
    height: thumbSize,
    borderRadius: thumbSize / 2,
    backgroundColor: isOn ? colors.onPrimary : colors.outline,
  };
  const spacerStyle = {
    width: isOn ? width - height : 0,
    transitionProperty: 'width',
    transitionDuration: 150,
  };

  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View style={spacerStyle} />
      <View style={[styles.thumb, thumbStyle]}>
        <Icon
          color={trackStyle.backgroundColor}
          size={thumbSize * 0.6}
          source={icon}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: BORDER_WIDTH },
  thumb: { alignItems: 'center', justifyContent: 'center' },
});
