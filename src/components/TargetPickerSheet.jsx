import Sheet from './Sheet';
import TargetList from './TargetList';

/** Picks one server or group by id. The id null stands for the selected target. */
export default function TargetPickerSheet({
  value,
  onSelect,
  onDismiss,
  ...sheetProps
}) {
  function selectTarget(targetId) {
    onDismiss();
    onSelect(targetId);
  }
  return (
    <Sheet isFullHeight onDismiss={onDismiss} {...sheetProps}>
      <TargetList onSelect={selectTarget} value={value} />
    </Sheet>
  );
}
