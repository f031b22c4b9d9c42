import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { getToneColors } from '../../../utils/theme';
import { CODE_TEXT_STYLE, ICONS_BY_SEVERITY } from './editorMetrics';

/**
 * The number and highlight behind one line of the input. An invisible copy of
 * the line wraps as the input does, and so gives the row its height.
 */
function BackdropLine({
  line,
  text,
  severity,
  isMarked,
  gutterWidth,
  onLayout,
}) {
  const { colors } = useTheme();
  const tone = severity ?? (isMarked ? 'secondary' : null);
  const { background, foreground } = tone
    ? getToneColors(colors, tone)
    : { foreground: colors.onSurfaceVariant };
  return (
    <View
      onLayout={onLayout}
      style={[styles.row, { backgroundColor: background }]}>
      <View style={[styles.gutter, { width: gutterWidth }]}>
        {severity && (
          <Icon
            color={foreground}
            size={14}
            source={ICONS_BY_SEVERITY[severity]}
          />
        )}
        <Text style={[CODE_TEXT_STYLE, { color: foreground }]}>{line}</Text>
      </View>
      <Text style={[CODE_TEXT_STYLE, styles.copy]} textBreakStrategy="simple">
        {text}
      </Text>
    </View>
  );
}

export default memo(BackdropLine);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingEnd: 8 },
  gutter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingEnd: 10,
  },
  copy: { flex: 1, minWidth: 0, opacity: 0 },
});
