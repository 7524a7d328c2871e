import { useState } from 'react';
import BottomSheet from './BottomSheet';
import Field from './Field';
import Icon from './Icon';
import MenuRow from './MenuRow';
import RadioRow from './RadioRow';
import SheetContent from './SheetContent';

interface SelectFieldProps<Value extends string> {
  label: string;
  hint?: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  getDescription: (value: Value) => string | undefined;
  onChange: (value: Value) => void;
}

/** A field whose value is chosen in a sheet. */
export default function SelectField<Value extends string>({
  label,
  hint,
  values,
  selectedValue,
  getLabel,
  getDescription,
  onChange,
}: SelectFieldProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(value: Value) {
    setIsSheetOpen(false);
    onChange(value);
  }

  return (
    <Field label={label} hint={hint}>
      <MenuRow
        aria-label={`${label}: ${getLabel(selectedValue)}`}
        title={getLabel(selectedValue)}
        hasChevron={false}
        accessory={<Icon name="chevron-down" color="textSecondary" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={label}>
        <SheetContent>
          {values.map((value) => (
            <RadioRow
              key={value}
              title={getLabel(value)}
              description={getDescription(value)}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </SheetContent>
      </BottomSheet>
    </Field>
  );
}
