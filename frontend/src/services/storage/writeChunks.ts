import type { Entry } from '@tankside/domain/model';

import {
  getChunkName,
  getRetainedEventChunkName,
  listPossibleChunkNames,
  parseChunkName,
} from './chunks';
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
  const generations = { ...storedGenerations };
  for (const [chunkName, chunkEntries] of groupByAffectedChunk(entries)) {
    const [storedRows = []] = await storage.readValues<Entry['data'][]>(
      listChunkValueNames(storedGenerations, [chunkName]),
    );
    const rows = mergeRows(chunkName, storedRows, chunkEntries);
    if (rows.length === storedRows.length && rows.every((row, index) => row === storedRows[index]))
      continue;
    await storage.writeValue(getChunkValueName(chunkName, generation), rows);
    generations[chunkName] = generation;
  }
  return generations;
}

function groupByAffectedChunk(entries: readonly Entry[]): Map<string, Entry[]> {
  const entriesByChunkName = new Map<string, Entry[]>();
  for (const entry of entries) {
    for (const chunkName of listPossibleChunkNames(entry)) {
      const chunkEntries = entriesByChunkName.get(chunkName);
      if (chunkEntries) chunkEntries.push(entry);
      else entriesByChunkName.set(chunkName, [entry]);
    }
  }
  for (const type of RETAINED_EVENT_TYPES) {
    const events = entries.filter((entry) => entry.type === type);
    if (events.length > 0) entriesByChunkName.set(getRetainedEventChunkName(type), events);
  }
  return entriesByChunkName;
}

/** Returns the rows of a chunk after `entries`. A row that now belongs to another chunk leaves it. */
function mergeRows(
  chunkName: string,
  storedRows: readonly Entry['data'][],
  entries: readonly Entry[],
): Entry['data'][] {
  const isRetainedChunk = RETAINED_CHUNK_NAMES.includes(chunkName);
  const rowsById = new Map(storedRows.map((row) => [row.id, row]));
  for (const entry of entries) {
    if (isRetainedChunk || getChunkName(entry) === chunkName)
      rowsById.set(entry.data.id, entry.data);
    else rowsById.delete(entry.data.id);
  }
  const rows = [...rowsById.values()];
  return isRetainedChunk ? listRetainedEvents(parseChunkName(chunkName).type, rows) : rows;
}

function getChunkValueName(chunkName: string, generation: number): string {
  return `chunk:${chunkName}:${generation}`;
}
