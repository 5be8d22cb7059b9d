import { createContext, useContext, useImperativeHandle, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

import { useRevealInput } from '@/components/ui';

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

const FieldRefContext = createContext<RefCallBack | null>(null);

/** Returns the ref of the view to scroll to when the enclosing `Field` is the first invalid one. */
export function useFieldViewRef() {
  const { inputRef, revealInput } = useRevealInput();
  // React Hook Form calls `focus` on the first invalid field after a failed submission.
  useImperativeHandle(useContext(FieldRefContext), () => ({ focus: revealInput }));
  return inputRef;
}

/** Binds an input to one field of a form. */
export function Field<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FieldProps<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: setFieldRef } = field;
  return (
    <FieldRefContext value={setFieldRef}>
      {children({ value, onChange, error: fieldState.error?.message })}
    </FieldRefContext>
  );
}
