import { createCompleteLab } from '@tankside/dev/demoLab';
import { connectApiClient, startTestServer } from '@tankside/dev/serverTesting';
import { ENTRY_TYPES, eventSchemas, recordSchemas } from '@tankside/domain/model';
import { getTableColumns } from 'drizzle-orm';

import { entryTables } from '../entryTables';

const lab = createCompleteLab();
let server, pulledState;

beforeAll(async () => {
  server = await startTestServer(lab);
  const client = await connectApiClient(server.url, lab.member.email);
  pulledState = await client.pullState();
});

afterAll(() => server.stop());

describe.each(ENTRY_TYPES)('%s', (type) => {
  it('has a column for each model field, nullable only if the field is', () => {
    const fields = Object.entries({ ...recordSchemas, ...eventSchemas }[type].shape);
    const columns = getTableColumns(entryTables[type]);

    expect(fields.map(([name]) => [name, columns[name]?.notNull])).toEqual(
      fields.map(([name, schema]) => [name, !schema.safeParse(null).success]),
    );
  });

  it('is pulled exactly as it was stored', () => {
    const storedRows = lab.state[type].getAll();

    expect(storedRows).not.toHaveLength(0);
    expect(new Set(pulledState[type].getAll())).toEqual(new Set(storedRows));
  });
});
