import Row from './Row';
import SwitchGraphic from './SwitchGraphic';

/** A Row that toggles `value`. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <Row
      aria-checked={value}
      onPress={() => onChange(!value)}
      role="switch"
      trailing={<SwitchGraphic isOn={value} />}
      {...rowProps}
    />
  );
}
