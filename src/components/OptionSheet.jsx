import ChoiceRow from './ChoiceRow';
import Panel from './Panel';
import Row from './Row';
import Sheet from './Sheet';

/**
 * A sheet of radio buttons or, without `value`, of actions. A choice dismisses it.
 * @param {Object} props
 * @param {{value: *, label: string, description?: string, icon?: string, tone?: string}[]} props.options
 */
export default function OptionSheet({
  options,
  value,
  onSelect,
  onDismiss,
  ...sheetProps
}) {
  function renderOption(option) {
    const rowProps = {
      icon: option.icon,
      tone: option.tone,
      title: option.label,
      subtitle: option.description,
      onPress() {
        onDismiss();
        onSelect(option.value);
      },
    };
    const key = String(option.value);
    return value === undefined ? (
      <Row key={key} {...rowProps} />
    ) : (
      <ChoiceRow key={key} isChecked={option.value === value} {...rowProps} />
    );
  }

  return (
    <Sheet onDismiss={onDismiss} {...sheetProps}>
      <Panel>{options.map(renderOption)}</Panel>
    </Sheet>
  );
}
