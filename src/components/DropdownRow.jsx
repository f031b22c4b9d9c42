import { Icon, useTheme } from 'react-native-paper';
import Row from './Row';

/** A Row that opens a sheet of choices. */
export default function DropdownRow(rowProps) {
  const { colors } = useTheme();
  return (
    <Row
      trailing={
        <Icon color={colors.onSurfaceVariant} size={22} source="chevron-down" />
      }
      {...rowProps}
    />
  );
}
