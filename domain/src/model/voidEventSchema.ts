import { z } from 'zod';

import { eventFields, idSchema, optionalIdSchema, timestampSchema } from './fields';

export const voidEventSchema = z.object({
  ...eventFields,
  eventType: z.enum(['healthEvent', 'countEvent', 'waterReading', 'roundEvent']),
  eventId: idSchema,
  /** `eventAt` and `stockId` repeat the voided event's values, so that storage can locate it. */
  eventAt: timestampSchema,
  stockId: optionalIdSchema,
});
export type VoidEvent = z.infer<typeof voidEventSchema>;
export type VoidableEventType = VoidEvent['eventType'];
