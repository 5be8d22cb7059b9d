import type { TransferLine } from '@tankside/domain/model';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateInput, Field, NumberEntry } from '@/components/form';
import { TankTargetInput } from '@/components/lab';
import { ActionButton, Column, Notice, Panel, Pill, Row } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { formatFishCount } from '@/utils';

import type { ReceiveFormControl } from '../services/receiveFormSchema';

interface ArrivalFieldsProps {
  control: ReceiveFormControl;
  index: number;
  line: TransferLine;
}

/** The fish of one import line that arrived, and their tanks. */
export function ArrivalFields({ control, index, line }: ArrivalFieldsProps) {
  const strain = useLabState().strain.get(line.strainId);
  const today = useToday();
  const name = `arrivals.${index}.placements` as const;
  const { fields: placements, append, remove } = useFieldArray({ control, name });

  return (
    <Panel
      title={strain?.name ?? `Stock ${index + 1}`}
      accessory={<Pill label={`${formatFishCount(line.count)} expected`} />}
    >
      {placements.length === 0 ? (
        <Notice
          tone="neutral"
          message="None arrived alive, so no stock is created."
          action={{
            label: 'Undo',
            onPress: () => append({ target: null, count: String(line.count) }),
          }}
        />
      ) : (
        <>
          <Field control={control} name={`arrivals.${index}.birthDate`}>
            {(field) => <DateInput {...field} label="Birth date" maxDate={today} />}
          </Field>
          {placements.map(({ id }, placementIndex) => (
            <Row key={id} gap="md" align="flex-start">
              <Column fill>
                <Field control={control} name={`${name}.${placementIndex}.target`}>
                  {(field) => <TankTargetInput {...field} label={`Tank ${placementIndex + 1}`} />}
                </Field>
              </Column>
              <Column style={styles.count}>
                <Field control={control} name={`${name}.${placementIndex}.count`}>
                  {(field) => <NumberEntry {...field} label="Fish alive" isInteger />}
                </Field>
              </Column>
            </Row>
          ))}
          <Row justify="space-between" wrap>
            <ActionButton
              variant="text"
              icon="add"
              label="Add a tank"
              onPress={() => append({ target: null, count: '' })}
            />
            <ActionButton
              variant="text"
              label={placements.length > 1 ? `Remove tank ${placements.length}` : 'None arrived'}
              onPress={() => remove(placements.length - 1)}
            />
          </Row>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  count: { width: '28%' },
});
