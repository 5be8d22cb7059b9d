import {
  calendarDateSchema,
  codeSchema,
  idSchema,
  notesSchema,
  positiveFishCountSchema,
  shortTextSchema,
} from '@tankside/domain/model';

import { createNumberTextSchema, createRequiredSchema } from '@/components/form';
import { requiredTankTargetSchema } from '@/components/lab';

/** The fields of every stock form. */
export const stockFieldSchemas = {
  strainId: createRequiredSchema(idSchema),
  birthDate: createRequiredSchema(calendarDateSchema),
  protocolId: idSchema.nullable(),
  genotype: shortTextSchema,
  code: codeSchema,
  notes: notesSchema,
};

export const newStockFieldSchemas = {
  ...stockFieldSchemas,
  count: createNumberTextSchema(positiveFishCountSchema),
  target: requiredTankTargetSchema,
  ownerId: createRequiredSchema(idSchema),
};
