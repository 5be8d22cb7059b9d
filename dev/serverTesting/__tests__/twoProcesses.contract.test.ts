import { ApiClient, createEmptyDatabase, seedLab, startServerProcess } from '..';
import { describeContract } from './contract';

let database;
let servers = [];
let requestCount = 0;

beforeAll(async () => {
  // Both processes start on a database without tables, so both try to migrate it.
  database = await createEmptyDatabase();
  servers = await Promise.all([startServerProcess(database.url), startServerProcess(database.url)]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

function createRoundRobinClient() {
  const client = new ApiClient({});
  client.http.interceptors.request.use((config) => {
    requestCount += 1;
    return { ...config, baseURL: servers[requestCount % servers.length].url };
  });
  return client;
}

describeContract(async (lab) => {
  await seedLab(database.url, lab);
  return createRoundRobinClient;
});
