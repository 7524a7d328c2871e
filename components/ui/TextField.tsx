import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { countCharacters } from '@/services/forms';
import Field from './Field';
import Input from './Input';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that a paste is not cut off, and fails validation. */
  characterLimit?: number;
}

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  characterLimit,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const counter = characterLimit
    ? { count: countCharacters(value), max: characterLimit }
    : undefined;

  return (
    <Field label={label} counter={counter} hint={hint} errorMessage={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
