import { useState } from 'react';
import DropdownRow from './DropdownRow';
import OptionSheet from './OptionSheet';

/** A Row that shows the chosen one of `options`, and opens a sheet to change it. */
export default function OptionRow({
  title,
  description,
  options,
  value,
  onChange,
  ...rowProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownRow
        onPress={() => setIsOpen(true)}
        subtitle={options.find(option => option.value === value)?.label}
        title={title}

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
