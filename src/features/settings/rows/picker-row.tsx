import { type ReactElement, useState } from 'react';

import { LinkRow } from './link-row';
import { PickerDialog, type PickerProps } from './picker-dialog';
import type { RowLabelProps } from './row-label';

/** A row that shows the selected option, and opens the list of all options. */
export function PickerRow<Value>({
  options,
  value,
  onChange,
  footnote,
  ...labelProps
}: PickerProps<Value> & RowLabelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <LinkRow
        {...labelProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <PickerDialog
        isVisible={isOpen}
        title={labelProps.title}
        options={options}
        value={value}
        footnote={footnote}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
