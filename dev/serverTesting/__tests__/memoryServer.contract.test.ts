import { createAxiosAdapter, MemoryServer } from '../../memoryServer';
import { ApiClient } from '../ApiClient';
import { describeContract } from './contract';

describeContract(async (lab) => {
  const server = new MemoryServer(lab);
  server.accounts.isMailAvailable = false;
  return () => new ApiClient({ adapter: createAxiosAdapter(server) });
});
