import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import useFormatters from '../../hooks/useFormatters';
import { SPACING } from '../../utils/theme';
import IconAction from '../IconAction';
import Panel from '../Panel';
import { describeTarget } from '../targetLabels';

/** One entry of the group editor's ordered list. `onMove` gets the new index. */
export default function MemberRow({ member, index, isLast, onMove, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { name } = member;
  return (
    <Panel style={styles.row}>
      <Text style={{ color: colors.primary }} variant="titleMedium">
        {formatNumber(index + 1)}
      </Text>
      <View style={styles.text}>
        <Text numberOfLines={3} variant="titleSmall">
          {name}
        </Text>
        <Text style={{ color: colors.onSurfaceVariant }} variant="bodySmall">
          {describeTarget(t, member)}
        </Text>
      </View>
      <IconAction
        disabled={index === 0}
        icon="arrow-up"
        label={t('servers.groupEditor.moveUp', { name })}
        onPress={() => onMove(index - 1)}
      />
      <IconAction
        disabled={isLast}
        icon="arrow-down"
        label={t('servers.groupEditor.moveDown', { name })}
        onPress={() => onMove(index + 1)}
      />
      <IconAction
        icon="close"
        label={t('servers.groupEditor.remove', { name })}
        onPress={onRemove}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: 14 },
  text: { flex: 1, paddingStart: 14, paddingVertical: SPACING.medium },
});
