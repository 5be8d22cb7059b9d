import { pullResponseSchema } from '@tankside/domain/api';
import { areStockEventsLoaded } from '@tankside/domain/counts';
import { idSchema } from '@tankside/domain/model';
import { createLabState } from '@tankside/domain/state';
import { changeSetSchema, listReferences } from '@tankside/domain/sync';
import { z } from 'zod';

const soloLabArchiveSchema = z.object({
  userId: idSchema,
  /** Every row, as a pull from the start would list them. */
  entries: pullResponseSchema.shape.records,
  /** The whole log, oldest first. An upload to a server replays it. */
  changeSets: z.array(changeSetSchema),
});

/** A complete solo lab, as plain JSON data. */
export type SoloLabArchive = z.infer<typeof soloLabArchiveSchema>;

/** Returns null unless `value` is a valid and complete solo lab. */
export function parseSoloLabArchive(value: unknown): SoloLabArchive | null {
  const { data: archive } = soloLabArchiveSchema.safeParse(value);
  if (!archive) return null;

  const state = createLabState(archive.entries);
  const labs = state.lab.getAll();
  const isComplete =
    labs.length === 1 &&
    labs[0]?.mode === 'solo' &&
    state.user.get(archive.userId)?.active &&
    archive.entries.flatMap(listReferences).every(({ type, id }) => state[type].get(id)) &&
    state.stock.getAllIncludingDeleted().every((stock) => areStockEventsLoaded(state, stock));
  return isComplete ? archive : null;
}
