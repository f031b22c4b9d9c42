import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import IconAction from '../IconAction';
import Panel from '../Panel';
import Row from '../Row';
import OutcomeChip from './OutcomeChip';

/** Screen readers skip the drag handle: the menu has the same moves. */
function RuleRow({ rule, title, onEdit, onOpenMenu }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const startDrag = useReorderableDrag();
  return (
    <Panel style={styles.panel} testID="rule-row">
      <Row
        onLongPress={startDrag}
        onPress={() => onEdit(rule)}
        style={styles.row}
        subtitle={t(`rules.matchTypes.${rule.matchType}`)}
        title={title}
        titleLines={2}>
        <OutcomeChip rule={rule} />
      </Row>
      <IconAction
        icon="dots-vertical"
        label={t('rules.menu.label', { name: title })}
        onPress={() => onOpenMenu(rule)}
      />
      <Pressable
        aria-hidden
        onPressIn={startDrag}
        style={styles.handle}
        tabIndex={-1}
        testID="rule-drag-handle">
        <Icon
          color={colors.onSurfaceVariant}
          size={24}
          source="drag-horizontal-variant"
        />
      </Pressable>
    </Panel>
  );
}

export default memo(RuleRow);

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.medium,
  },
  row: { flex: 1 },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
