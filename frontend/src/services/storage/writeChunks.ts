import type { Entry, WaterReading } from '@tankside/domain/model';

import { groupBy } from '../groupBy';
import { getChunkName, LATEST_READINGS_CHUNK_NAME } from './chunks';
import type { JsonStorage } from './JsonStorage';

/** The generation in which each chunk was last written, by chunk name. */
export type ChunkGenerations = Record<string, number>;

/** More than one, so that voiding the newest reading reveals the previous one. */
const LATEST_READING_COUNT = 3;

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
  const readings = entries.filter((entry) => entry.type === 'waterReading');
  if (readings.length > 0) entriesByChunkName.set(LATEST_READINGS_CHUNK_NAME, readings);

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
      chunkName === LATEST_READINGS_CHUNK_NAME ? listLatestReadings(rows as WaterReading[]) : rows,
    );
    generations[chunkName] = generation;
  }
  return generations;
}

function getChunkValueName(chunkName: string, generation: number): string {
  return `chunk:${chunkName}:${generation}`;
}

/** A rack's alert follows its newest reading of each parameter, however old that reading is. */
function listLatestReadings(readings: readonly WaterReading[]): WaterReading[] {
  const getSortKey = (reading: WaterReading) => reading.at + reading.enteredAt + reading.id;
  const newestFirst = readings
    .filter((reading) => reading.voidedAt === null)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
  const series = groupBy(
    newestFirst,
    ({ rackId, waterSystemId, param }) => `${rackId ?? waterSystemId}/${param}`,
  );
  return [...series.values()].flatMap((group) => group.slice(0, LATEST_READING_COUNT));
}
