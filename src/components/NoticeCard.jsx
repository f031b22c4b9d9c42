import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { getToneColors, SPACING } from '../utils/theme';
import ActionButton from './ActionButton';
import Panel from './Panel';

const ICONS_BY_TONE = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

/**
 * A banner that stays until its cause is gone.
 * @param {Object} props
 * @param {{label: string, onPress: Function}[]} [props.actions]
 */
export default function NoticeCard({
  tone = 'secondary',
  icon = ICONS_BY_TONE[tone] ?? 'information-outline',
  title,
  message,
  actions = [],
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = getToneColors(colors, tone);
  return (
    <Panel
      aria-live="polite"
      role="alert"
      style={[{ backgroundColor: background }, style]}>
      <View style={styles.body}>
        <Icon color={foreground} size={24} source={icon} />
        <View style={styles.text}>
          {Boolean(title) && (
            <Text style={{ color: foreground }} variant="titleMedium">
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text style={{ color: foreground }} variant="bodyMedium">
              {message}
            </Text>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <ActionButton
              key={action.label}
              textColor={foreground}
              {...action}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: 12, padding: 14 },
  text: { flex: 1, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.medium,
    paddingHorizontal: SPACING.small,
    paddingBottom: 4,
  },
});
