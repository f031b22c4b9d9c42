import { useState } from 'react';
import { Icon, useTheme } from 'react-native-paper';
import Row from '../Row';
import Sheet from '../Sheet';
import PickerList from './PickerList';

/** A Row that opens a PickerList. `createOptions` runs only while that is open. */
export default function PickerRow({
  sheetTitle,

  createOptions,
  value,
  onChange,
  ...rowProps
}) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <Row
        onPress={() => setIsOpen(true)}
        trailing={
          <Icon
            color={colors.onSurfaceVariant}
            size={22}
            source="chevron-down"
          />
        }
        {...rowProps}
      />
      {isOpen && (
        <Sheet
          isFullHeight
          onDismiss={() => setIsOpen(false)}
          title={sheetTitle ?? rowProps.title}
          visible>
          <PickerList
            onSelect={selectValue}
            options={createOptions()}
            value={value}
          />
        </Sheet>
      )}
    </>
  );
}
