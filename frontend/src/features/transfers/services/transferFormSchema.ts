import {
  calendarDateSchema,
  idSchema,
  nameSchema,
  notesSchema,
  positiveFishCountSchema,
  shortTextSchema,
  type Transfer,
} from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { countExportableFish } from '@tankside/domain/transfers';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createNumberTextSchema, createRequiredSchema } from '@/components/form';
import { formatFishCount } from '@/utils';

const lineSchema = z.object({
  stockId: idSchema.nullable(),
  strainId: idSchema.nullable(),
  count: createNumberTextSchema(positiveFishCountSchema),
  birthDate: calendarDateSchema.nullable(),
  genotype: shortTextSchema,
  ownerId: idSchema.nullable(),
  protocolId: idSchema.nullable(),
});

const requiredIdSchema = idSchema.nullable().refine((id): boolean => id !== null, 'Required');

function createLineSchema(state: LabState, direction: Transfer['direction']): typeof lineSchema {
  if (direction === 'import') return lineSchema.extend({ strainId: requiredIdSchema });

  return lineSchema
    .extend({ stockId: requiredIdSchema })
    .superRefine(({ stockId, count }, context) => {
      const availableCount = stockId === null ? Infinity : countExportableFish(state, stockId);
      if (count <= availableCount) return;
      const message = `This stock has only ${formatFishCount(availableCount)}`;
      context.addIssue({ code: 'custom', path: ['count'], message });
    });
}

export function createTransferFormSchema(state: LabState, direction: Transfer['direction']) {
  return z.object({
    institution: nameSchema,
    date: createRequiredSchema(calendarDateSchema),
    permitNo: shortTextSchema,
    notes: notesSchema,
    lines: z.array(createLineSchema(state, direction)),
  });
}

type TransferFormSchema = ReturnType<typeof createTransferFormSchema>;
export type TransferFormValues = z.input<TransferFormSchema>;
export type TransferFormControl = Control<
  TransferFormValues,
  unknown,
  z.output<TransferFormSchema>
>;

export const EMPTY_LINE: z.input<typeof lineSchema> = {
  stockId: null,
  strainId: null,
  count: '',
  birthDate: null,
  genotype: '',
  ownerId: null,
  protocolId: null,
};

/** The form has no lines for a completed or cancelled transfer, whose lines cannot change. */
export function getTransferFormValues(
  transfer: Transfer | undefined,
  today: string,
): TransferFormValues {
  if (!transfer)
    return { institution: '', date: today, permitNo: '', notes: '', lines: [EMPTY_LINE] };

  const { institution, date, permitNo, notes } = transfer;
  const storedLines = transfer.lines.length > 0 ? transfer.lines : [EMPTY_LINE];
  const lines = transfer.state === 'pending' ? storedLines : [];
  return {
    institution,
    date,
    permitNo,
    notes,
    lines: lines.map((line) => ({ ...line, count: String(line.count) })),
  };
}
