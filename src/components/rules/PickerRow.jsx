import { useState } from 'react';
import DropdownRow from '../DropdownRow';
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
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <DropdownRow
        onPress={() => setIsOpen(true)}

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
