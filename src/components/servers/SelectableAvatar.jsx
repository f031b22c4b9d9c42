import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import TargetAvatar from '../TargetAvatar';

/** A target's avatar, with a check mark on its corner while it is selected. */
export default function SelectableAvatar({ target, isSelected }) {
  const { colors } = useTheme();
  const badgeColors = {
    backgroundColor: colors.primary,
    borderColor: colors.secondaryContainer,
  };
  return (
    <View>
      <TargetAvatar target={target} />
      {isSelected && (
        <View style={[styles.badge, badgeColors]}>
          <Icon color={colors.onPrimary} size={14} source="check-bold" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: -6,
    end: -8,
    padding: 3,
    borderRadius: 12,
    borderWidth: 2,
  },
});
