import type { TankTarget } from '@tankside/domain/tanks';
import { useFormContext } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { CodeEntry, CountStepper, Field } from '@/components/form';
import { formatTankTarget, MemberInput } from '@/components/lab';
import { Grid, IconAction, Panel } from '@/components/ui';
import { useLab, useLabQuery } from '@/hooks';
import { useLayout } from '@/theme';

import type { DistributionValues } from '../services/distributionForm';

/** In a narrower window, a third of the panel cannot show a three-digit count in its stepper. */
const MIN_THREE_COLUMN_WIDTH = 740;

interface DistributionGroupPanelProps {
  /** The group's index in the form of the enclosing `FormProvider`. */
  index: number;
  target: TankTarget;
  onRemove: () => void;
}

/** The count, genotype and owner of the new stock in one target tank. */
export function DistributionGroupPanel({ index, target, onRemove }: DistributionGroupPanelProps) {
  const { control } = useFormContext<DistributionValues>();
  const title = useLabQuery(formatTankTarget, target);
  const hasMembers = useLab().mode === 'server';
  const { isPhone } = useLayout();
  const { width } = useWindowDimensions();
  const tabletColumnCount = hasMembers && width >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;

  return (
    <Panel
      title={title}
      gap="xs"
      button={<IconAction label={`Remove ${title}`} icon="close" onPress={onRemove} />}
    >
      <Grid columnCount={isPhone ? 1 : tabletColumnCount}>
        <Field control={control} name={`groups.${index}.count`}>
          {(field) => <CountStepper {...field} label="Fish" isCompact />}
        </Field>
        <Field control={control} name={`groups.${index}.genotype`}>
          {(field) => <CodeEntry {...field} label="Genotype" placeholder="het, GFP+" />}
        </Field>
        {hasMembers && (
          <Field control={control} name={`groups.${index}.ownerId`}>
            {(field) => <MemberInput {...field} label="Owner" />}
          </Field>
        )}
      </Grid>
    </Panel>
  );
}
