import { countExportableFish } from '@tankside/domain/transfers';
import { useWatch } from 'react-hook-form';

import { CodeEntry, DateInput, Field, NumberEntry } from '@/components/form';
import { MemberInput, ProtocolInput, StockInput, StrainInput } from '@/components/lab';
import { Grid } from '@/components/ui';
import { useLab, useLabState } from '@/hooks';
import { useLayout } from '@/theme';
import { formatFishCount } from '@/utils';

import type { TransferFormControl } from '../services/transferFormSchema';

interface LineFieldsProps {
  control: TransferFormControl;
  index: number;
}

export function ImportLineFields({ control, index }: LineFieldsProps) {
  const { isPortraitPhone } = useLayout();
  const hasMembers = useLab().mode === 'server';
  return (
    <Grid columnCount={isPortraitPhone ? 1 : 2}>
      <Field control={control} name={`lines.${index}.strainId`}>
        {(field) => <StrainInput {...field} label="Strain" />}
      </Field>
      <Field control={control} name={`lines.${index}.count`}>
        {(field) => <NumberEntry {...field} label="Number of fish" isInteger />}
      </Field>
      <Field control={control} name={`lines.${index}.birthDate`}>
        {(field) => (
          <DateInput {...field} label="Birth date" placeholder="Enter on arrival" isOptional />
        )}
      </Field>
      <Field control={control} name={`lines.${index}.genotype`}>
        {(field) => <CodeEntry {...field} label="Genotype (optional)" placeholder="het, GFP+" />}
      </Field>
      <Field control={control} name={`lines.${index}.protocolId`}>
        {(field) => <ProtocolInput {...field} label="Protocol" placeholder="None" isOptional />}
      </Field>
      {hasMembers && (
        <Field control={control} name={`lines.${index}.ownerId`}>
          {(field) => (
            <MemberInput {...field} label="Owner" placeholder="Whoever receives it" isOptional />
          )}
        </Field>
      )}
    </Grid>
  );
}

export function ExportLineFields({ control, index }: LineFieldsProps) {
  const state = useLabState();
  const { isPortraitPhone } = useLayout();
  const stockIds = useWatch({ control, name: 'lines' }).map((line) => line.stockId);
  const stockId = stockIds[index];
  const hint = stockId
    ? `${formatFishCount(countExportableFish(state, stockId))} in this stock`
    : undefined;
  return (
    <Grid columnCount={isPortraitPhone ? 1 : 2}>
      <Field control={control} name={`lines.${index}.stockId`}>
        {(field) => (
          <StockInput
            {...field}
            label="Stock"
            isOffered={({ id }) => id === stockId || !stockIds.includes(id)}
          />
        )}
      </Field>
      <Field control={control} name={`lines.${index}.count`}>
        {(field) => <NumberEntry {...field} label="Number of fish" hint={hint} isInteger />}
      </Field>
    </Grid>
  );
}
