import { pullResponseSchema } from '@tankside/domain/api';
import { mapInBatches, type Checkpoint } from '@tankside/domain/collections';
import { areStockEventsLoaded } from '@tankside/domain/counts';
import { idSchema, type Entry } from '@tankside/domain/model';
import { createLabState } from '@tankside/domain/state';
import { changeSetSchema, listReferences, type ChangeSet } from '@tankside/domain/sync';
import { z } from 'zod';

const entrySchema = pullResponseSchema.shape.records.element;

/** The items of the two lists are parsed one by one, between checkpoints. */
const outlineSchema = z.object({
  userId: idSchema,
  entries: z.array(z.unknown()),
  changeSets: z.array(z.unknown()),
});

/** A complete solo lab, as plain JSON data. */
export interface SoloLabArchive {
  userId: string;
  /** Every row, as a pull from the start would list them. */
  entries: Entry[];
  /** The whole log, oldest first. An upload to a server replays it. */
  changeSets: ChangeSet[];
}

/** Resolves to null unless `value` is a valid and complete solo lab. */
export async function parseSoloLabArchive(
  value: unknown,
  checkpoint?: Checkpoint,
): Promise<SoloLabArchive | null> {
  try {
    const { userId, entries, changeSets } = outlineSchema.parse(value);
    const archive = {
      userId,
      entries: await mapInBatches(entries, (item) => entrySchema.parse(item), checkpoint),
      changeSets: await mapInBatches(changeSets, (item) => changeSetSchema.parse(item), checkpoint),
    };
    return (await isArchiveComplete(archive, checkpoint)) ? archive : null;
  } catch (error) {
    if (error instanceof z.ZodError) return null;
    throw error;
  }
}

async function isArchiveComplete(
  { userId, entries }: SoloLabArchive,
  checkpoint?: Checkpoint,
): Promise<boolean> {
  const state = createLabState(entries);
  const labs = state.lab.getAll();
  if (labs.length !== 1 || labs[0]?.mode !== 'solo' || !state.user.get(userId)?.active)
    return false;

  const isEntryComplete = (entry: Entry) =>
    listReferences(entry).every(({ type, id }) => state[type].get(id)) &&
    (entry.type !== 'stock' || areStockEventsLoaded(state, entry.data));
  return (await mapInBatches(entries, isEntryComplete, checkpoint)).every(Boolean);
}
