import { Icon, useTheme } from 'react-native-paper';
import Row from './Row';

const ICONS_BY_ROLE = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

/** A Row that acts as a radio button or, with `role="checkbox"`, a checkbox. */
export default function ChoiceRow({ isChecked, role = 'radio', ...rowProps }) {
  const { colors } = useTheme();
  const icons = ICONS_BY_ROLE[role];
  return (
    <Row
      aria-checked={isChecked}
      role={role}
      trailing={
        <Icon
          color={isChecked ? colors.primary : colors.onSurfaceVariant}
          size={24}
          source={isChecked ? icons.checked : icons.unchecked}
        />
      }
      {...rowProps}
    />
  );
}
