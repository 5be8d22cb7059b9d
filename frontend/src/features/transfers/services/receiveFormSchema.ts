import { calendarDateSchema, positiveFishCountSchema, type Transfer } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { suggestArrivalTargets, type Arrival } from '@tankside/domain/transfers';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createNumberTextSchema, parseNumberText } from '@/components/form';
import { requiredTankTargetSchema } from '@/components/lab';

const placementSchema = z.object({
  target: requiredTankTargetSchema,
  count: createNumberTextSchema(positiveFishCountSchema),
});

/** An arrival without placements is a stock of which no fish arrived alive. */
const arrivalSchema = z
  .object({
    stockId: z.string(),
    birthDate: calendarDateSchema.nullable(),
    placements: z.array(placementSchema),
  })
  .refine(({ birthDate, placements }) => birthDate !== null || placements.length === 0, {
    path: ['birthDate'],
    error: 'Required',
    // Reports it together with the errors of the placements.
    when: () => true,
  });

export const receiveFormSchema = z.object({
  isQuarantined: z.boolean(),
  arrivals: z
    .array(arrivalSchema)
    .transform((arrivals) =>
      arrivals.flatMap(({ birthDate, ...arrival }): Arrival[] =>
        birthDate !== null && arrival.placements.length > 0 ? [{ ...arrival, birthDate }] : [],
      ),
    ),
});

type ReceiveFormValues = z.input<typeof receiveFormSchema>;
export type ReceiveFormControl = Control<
  ReceiveFormValues,
  unknown,
  z.output<typeof receiveFormSchema>
>;

export function getReceiveFormValues(state: LabState, { lines }: Transfer): ReceiveFormValues {
  const targets = suggestArrivalTargets(state);
  return {
    isQuarantined: true,
    arrivals: lines.map(({ stockId, birthDate, count }, index) => ({
      stockId,
      birthDate,
      placements: [{ target: targets[index] ?? null, count: String(count) }],
    })),
  };
}

/** Returns the transfer's lines with the counts typed so far. Text that is not a number counts as 0. */
export function listArrivedLines(
  { lines }: Transfer,
  arrivals: ReceiveFormValues['arrivals'],
): Transfer['lines'] {
  return lines.map((line, index) => {
    const placements = arrivals[index]?.placements ?? [];
    const count = placements.reduce((sum, { count }) => sum + (parseNumberText(count) ?? 0), 0);
    return { ...line, count };
  });
}
