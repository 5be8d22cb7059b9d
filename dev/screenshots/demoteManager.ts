import { editMember } from '@tankside/domain/members';
import type { TestLab } from '@tankside/domain/testing';

import { connectApiClient } from '../serverTesting';

/** Makes `lab.manager` a member on the server, as the admin would from another device. */
export async function demoteManager(lab: TestLab, serverUrl: string): Promise<void> {
  lab.runCommand(editMember, { userId: lab.manager.id, role: 'member' }, lab.admin);
  const client = await connectApiClient(serverUrl, lab.admin.email);
  await client.pushChangeSets(lab.log.slice(-1).map(({ changeSet }) => changeSet));
}
