import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useRunThunk from '../../hooks/useRunThunk';
import { selectSettings } from '../../store/selectors';
import { switchTarget } from '../../store/settings';
import Panel from '../Panel';
import Row from '../Row';
import { getTargetTitle } from '../targetLabels';
import SelectableAvatar from './SelectableAvatar';

/**
 * A server or group that a tap selects and a long press opens the actions of.
 * `button` is a second control beside the row. Other props go to the Row.
 */
export default function TargetCard({
  target,
  onOpenActions,
  button,
  ...rowProps
}) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const isSelected = useSelector(
    state => selectSettings(state).selectedTargetId === target.id,
  );
  return (
    <Panel isHighlighted={isSelected} style={styles.card}>
      <Row
        accessibilityActions={[
          { name: 'longpress', label: t('servers.actions.open') },
        ]}
        aria-checked={isSelected}
        leading={<SelectableAvatar isSelected={isSelected} target={target} />}
        onAccessibilityAction={() => onOpenActions(target)}
        onLongPress={() => onOpenActions(target)}
        onPress={() => runThunk(switchTarget(target.id))}
        role="radio"
        style={styles.row}
        title={getTargetTitle(target)}
        titleLines={2}
        {...rowProps}
      />
      {button}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
