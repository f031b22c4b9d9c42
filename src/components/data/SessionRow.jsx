import { isToday } from 'date-fns/isToday';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import useFormatters from '../../hooks/useFormatters';
import { SPACING } from '../../utils/theme';
import Panel from '../Panel';
import {
  ACTION_STYLES,
  describeAction,
  describeRule,
} from '../rules/routeActions';
import SquareAvatar from '../SquareAvatar';
import StatusChip from '../StatusChip';

function SessionRow({ session, appLabel, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBytes, formatDateTime, formatTime } = useFormatters();
  const { startedAt, failure } = session;
  const secondaryStyle = [styles.text, { color: colors.onSurfaceVariant }];

  const formatStart = isToday(startedAt) ? formatTime : formatDateTime;

  return (
    <Panel>
      <TouchableRipple
        onPress={() => onPress(session)}
        role="button"
        style={styles.row}
        testID="session-row">
        <>
          <SquareAvatar {...ACTION_STYLES[session.action]} />
          <View style={styles.lines}>
            <View style={styles.line}>
              <Text numberOfLines={2} style={styles.text} variant="titleMedium">
                {session.host || session.ip}
              </Text>
              <Text style={secondaryStyle} variant="bodySmall">
                {formatStart(startedAt)}
              </Text>
            </View>
            <View style={styles.line}>
              <Text numberOfLines={2} style={styles.text} variant="bodyMedium">
                {describeAction(t, session)}
              </Text>
              <Text
                numberOfLines={1}
                style={secondaryStyle}
                variant="bodySmall">
                {appLabel}
              </Text>
            </View>
            <View style={styles.line}>
              <Text
                numberOfLines={1}
                style={secondaryStyle}
                variant="bodySmall">
                {describeRule(t, session)}
              </Text>
              <Text style={secondaryStyle} variant="bodySmall">
                {t('data.bytes', {
                  up: formatBytes(session.upBytes),
                  down: formatBytes(session.downBytes),
                })}
              </Text>
            </View>
            {failure && (
              <StatusChip
                icon="alert-outline"
                label={t(`failures.${failure.code}`)}
                style={styles.failure}
                tone="warning"
              />
            )}
          </View>
        </>
      </TouchableRipple>
    </Panel>
  );
}

export default memo(SessionRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: SPACING.medium,
  },
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
  },
  text: { maxWidth: '100%' },
  failure: { alignSelf: 'flex-start', marginTop: SPACING.small },
});
