import { Icon, useTheme } from 'react-native-paper';
import Row from './Row';

/** A Row that opens another screen or, if `isExternal`, another app. */
export default function NavigationRow({ isExternal = false, ...rowProps }) {
  const { colors } = useTheme();
  const source = isExternal ? 'open-in-new' : 'chevron-right';
  return (
    <Row
      trailing={
        <Icon
          color={colors.onSurfaceVariant}
          size={22}
          source={{ source, direction: 'auto' }}
        />
      }
      {...rowProps}
    />
  );
}
