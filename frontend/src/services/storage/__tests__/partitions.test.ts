import { findPartitions, listPartitionChunkNames, partitionChunks } from '../partitions';

const CHUNK_NAMES = [
  'stock/current/7',
  'tankAssignment/current/7',
  'healthEvent/2026Q3/7',
  'healthEvent/2026Q4/7',
  'healthEvent/2026Q4/12',
  'waterReading/2026Q4/11',
  'waterReading/2026Q4/12',
  'waterReading/2027Q1/1',
];

function findChunkNames(eventType, start, end) {
  const { partitions } = partitionChunks(CHUNK_NAMES);
  const timeRange = { start: `${start}:00.000Z`, end: `${end}:00.000Z` };
  return listPartitionChunkNames(findPartitions(partitions, timeRange, [eventType]));
}

it('separates the chunks of the current period', () => {
  const { currentChunkNames } = partitionChunks(CHUNK_NAMES);

  expect(currentChunkNames).toEqual(['stock/current/7', 'tankAssignment/current/7']);
});

it('finds every bucket of a quarter of health events', () => {
  const chunkNames = findChunkNames('healthEvent', '2026-10-01T00:00', '2026-10-01T00:01');

  expect(chunkNames).toEqual(['healthEvent/2026Q4/7', 'healthEvent/2026Q4/12']);
});

it('finds one month of water readings without its neighbours', () => {
  const chunkNames = findChunkNames('waterReading', '2026-12-01T00:00', '2027-01-01T00:00');

  expect(chunkNames).toEqual(['waterReading/2026Q4/12']);
});

it('finds both months of a time range that spans the end of a year', () => {
  const chunkNames = findChunkNames('waterReading', '2026-12-31T23:59', '2027-01-01T00:01');

  expect(chunkNames).toEqual(['waterReading/2026Q4/12', 'waterReading/2027Q1/1']);
});
