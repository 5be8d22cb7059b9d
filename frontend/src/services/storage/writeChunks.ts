import { groupBy } from '@tankside/domain/collections';
import type { Entry } from '@tankside/domain/model';

import { getChunkName, getChunkType, getRetainedEventChunkName } from './chunks';
import type { JsonStorage } from './JsonStorage';
import { listRetainedEvents, RETAINED_EVENT_TYPES } from './retainedEvents';

/** The generation in which each chunk was last written, by chunk name. */
export type ChunkGenerations = Record<string, number>;

const RETAINED_CHUNK_NAMES = RETAINED_EVENT_TYPES.map(getRetainedEventChunkName);

/** Returns the stored names of those `chunkNames` that exist. */
export function listChunkValueNames(
  generations: ChunkGenerations,
  chunkNames: readonly string[],
): string[] {
  return chunkNames.flatMap((chunkName) => {
    const generation = generations[chunkName];
    return generation === undefined ? [] : getChunkValueName(chunkName, generation);
  });
}

/** Writes a new generation of each chunk that `entries` change. The stored chunks stay intact. */
export async function writeChunks(
  storage: JsonStorage,
  storedGenerations: ChunkGenerations,
  entries: readonly Entry[],
  generation: number,
): Promise<ChunkGenerations> {
  const entriesByChunkName: Map<string, Entry[]> = groupBy(entries, getChunkName);
  for (const chunkName of RETAINED_CHUNK_NAMES) {
    const type = getChunkType(chunkName);
    const events = entries.filter((entry) => entry.type === type);
    if (events.length > 0) entriesByChunkName.set(chunkName, events);
  }

  const generations = { ...storedGenerations };
  for (const [chunkName, chunkEntries] of entriesByChunkName) {
    const [storedRows = []] = await storage.readValues<Entry['data'][]>(
      listChunkValueNames(storedGenerations, [chunkName]),
    );
    const rowsById = new Map(storedRows.map((row) => [row.id, row]));
    chunkEntries.forEach(({ data }) => rowsById.set(data.id, data));
    const rows = [...rowsById.values()];

    await storage.writeValue(
      getChunkValueName(chunkName, generation),
      RETAINED_CHUNK_NAMES.includes(chunkName)
        ? listRetainedEvents(getChunkType(chunkName), rows)
        : rows,
    );
    generations[chunkName] = generation;
  }
  return generations;
}

function getChunkValueName(chunkName: string, generation: number): string {
  return `chunk:${chunkName}:${generation}`;
}
