// The fields that the stock forms share. Each reads its form from the enclosing `FormProvider`.
import type { Stock } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { CodeEntry, DateInput, Field, TextEntry } from '@/components/form';
import { MemberInput, StockInput, StrainInput } from '@/components/lab';
import { Grid, Panel } from '@/components/ui';
import { useCurrentUser, useLab, useToday } from '@/hooks';
import { useLayout } from '@/theme';

/** Genotype and code, then `children`, then notes. */
export function OptionalDetailsPanel({ children }: { children?: ReactNode }) {
  const { control } = useFormContext<Pick<Stock, 'genotype' | 'code' | 'notes'>>();
  const { isPhone } = useLayout();
  return (
    <Panel title="Optional details">
      <Grid columnCount={isPhone ? 1 : 2}>
        <Field control={control} name="genotype">
          {(field) => <CodeEntry {...field} label="Genotype" placeholder="het, GFP+" />}
        </Field>
        <Field control={control} name="code">
          {(field) => <CodeEntry {...field} label="Stock code" placeholder="From the birth date" />}
        </Field>
      </Grid>
      {children}
      <Field control={control} name="notes">
        {(field) => <TextEntry {...field} label="Notes" multiline />}
      </Field>
    </Panel>
  );
}

export function StrainAndBirthFields() {
  const { control } = useFormContext<Record<'strainId' | 'birthDate', string | null>>();
  const { isPhone } = useLayout();
  const today = useToday();
  return (
    <Grid columnCount={isPhone ? 1 : 2}>
      <Field control={control} name="strainId">
        {(field) => <StrainInput {...field} label="Strain" />}
      </Field>
      <Field control={control} name="birthDate">
        {(field) => <DateInput {...field} label="Birth date" maxDate={today} />}
      </Field>
    </Grid>
  );
}

/** The parents of fish that already exist: they can be unknown or archived. */
export function ParentFields() {
  const { control } = useFormContext<Pick<Stock, 'femaleParentId' | 'maleParentId'>>();
  const { isPhone } = useLayout();
  const inputProps = { placeholder: 'Unknown', includesArchived: true, isOptional: true };
  return (
    <Grid columnCount={isPhone ? 1 : 2}>
      <Field control={control} name="femaleParentId">
        {(field) => <StockInput {...field} {...inputProps} label="Female parent" />}
      </Field>
      <Field control={control} name="maleParentId">
        {(field) => <StockInput {...field} {...inputProps} label="Male parent" />}
      </Field>
    </Grid>
  );
}

/** The owner of a new stock. Only a manager can choose someone else. */
export function OwnerField() {
  const { control } = useFormContext<{ ownerId: string | null }>();
  const lab = useLab();
  const user = useCurrentUser();
  if (lab.mode === 'solo' || !canManageFacility(user)) return null;
  return (
    <Field control={control} name="ownerId">
      {(field) => <MemberInput {...field} label="Owner" />}
    </Field>
  );
}
