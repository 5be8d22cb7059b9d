import { ApiClient, seedLab, startTestServer } from '..';
import { describeContract } from './contract';

let server;

beforeAll(async () => {
  server = await startTestServer(undefined, { mailer: undefined });
});

afterAll(() => server.stop());

describeContract(async (lab) => {
  await seedLab(server.databaseUrl, lab);
  return () => new ApiClient({ baseURL: server.url });
});
