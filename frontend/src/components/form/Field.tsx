import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** The props that every input takes. Outside a form, pass `value` and `onChange` directly. */
export interface InputProps<Value> extends FieldBinding<Value> {
  label: string;
  /** Shown below the input while it has no error. */
  hint?: string;
}

interface FieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (binding: FieldBinding<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds an input to one field of a form. */
export function Field<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FieldProps<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name });
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  });
}
