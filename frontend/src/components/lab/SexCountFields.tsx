import { fishCountSchema } from '@tankside/domain/model';
import type { Control } from 'react-hook-form';

import {
  createOptionalNumberTextSchema,
  Field,
  NumberEntry,
  type ErrorMessages,
} from '@/components/form';
import { Grid } from '@/components/ui';

interface SexCountValues {
  femaleCount: string;
  maleCount: string;
}

/** Spread into the schema of a form that shows `SexCountFields`. */
export const sexCountSchemas = {
  femaleCount: createOptionalNumberTextSchema(fishCountSchema),
  maleCount: createOptionalNumberTextSchema(fishCountSchema),
};

export const SEX_COUNT_ERROR_MESSAGES: ErrorMessages<'sexCountsExceedCount'> = {
  sexCountsExceedCount: { field: 'femaleCount', message: 'Females and males exceed the total' },
};

export function SexCountFields<Values extends SexCountValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  // react-hook-form cannot narrow a control to a subset of its fields.
  const sexCountControl = control as unknown as Control<SexCountValues>;
  return (
    <Grid columnCount={2}>
      <Field control={sexCountControl} name="femaleCount">
        {(field) => <NumberEntry {...field} label="Females (optional)" isInteger />}
      </Field>
      <Field control={sexCountControl} name="maleCount">
        {(field) => <NumberEntry {...field} label="Males (optional)" isInteger />}
      </Field>
    </Grid>
  );
}
