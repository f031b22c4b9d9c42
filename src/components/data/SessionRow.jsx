import { isToday } from 'date-fns/isToday';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import useFormatters from '../../hooks/useFormatters';
import { SPACING } from '../../utils/theme';
import Panel from '../Panel';
import Row from '../Row';
import {
  ACTION_STYLES,
  describeAction,
  describeRule,
} from '../rules/routeActions';
import StatusChip from '../StatusChip';

function SessionRow({ session, appLabel, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBytes, formatDateTime, formatTime } = useFormatters();
  const { startedAt, failure } = session;
  const secondaryStyle = [styles.text, { color: colors.onSurfaceVariant }];

  return (
    <Panel>
      <Row
        onPress={() => onPress(session)}
        testID="session-row"
        title={session.host || session.ip}
        titleLines={2}
        {...ACTION_STYLES[session.action]}>
        <View style={styles.line}>
          <Text numberOfLines={1} style={styles.text} variant="bodyMedium">
            {describeAction(t, session)}
          </Text>
          <Text style={secondaryStyle} variant="bodySmall">
            {t('data.bytes', {
              up: formatBytes(session.upBytes),
              down: formatBytes(session.downBytes),
            })}
          </Text>
        </View>
        <View style={styles.line}>
          <Text numberOfLines={1} style={secondaryStyle} variant="bodySmall">
            {describeRule(t, session)}
          </Text>
          <Text numberOfLines={1} style={secondaryStyle} variant="bodySmall">
            {[
              appLabel,
              isToday(startedAt)
                ? formatTime(startedAt)
                : formatDateTime(startedAt),
            ]
              .filter(Boolean)
              .join(' · ')}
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
      </Row>
    </Panel>
  );
}

export default memo(SessionRow);

const styles = StyleSheet.create({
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
