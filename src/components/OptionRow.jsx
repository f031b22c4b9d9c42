import { useState } from 'react';
import { Icon, useTheme } from 'react-native-paper';
import OptionSheet from './OptionSheet';
import Row from './Row';

/** A Row that shows the chosen one of `options`, and opens a sheet to change it. */
export default function OptionRow({
  title,
  description,
  options,
  value,
  onChange,
  ...rowProps
}) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        onPress={() => setIsOpen(true)}
        subtitle={options.find(option => option.value === value)?.label}
        title={title}
        trailing={
          <Icon
            color={colors.onSurfaceVariant}
            size={22}
            source="chevron-down"
          />
        }
        {...rowProps}
      />
      <OptionSheet
        description={description}
        onDismiss={() => setIsOpen(false)}
        onSelect={onChange}
        options={options}
        title={title}
        value={value}
        visible={isOpen}
      />
    </>
  );
}
