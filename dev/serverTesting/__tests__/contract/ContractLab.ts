import { createChangeSet, createEvent, createRecord, editRecord } from '@tankside/domain/commands';
import { putRows } from '@tankside/domain/state';
import { TestLab } from '@tankside/domain/testing';

const HOUR_MS = 3_600_000;

/**
 * A lab that goes to the server when its first client is created. After that, `state` stays as it
 * was, like that of an offline device.
 */
export class ContractLab extends TestLab {
  private clientFactory;

  constructor(private readonly serveLab) {
    super({ now: new Date(Date.now() - HOUR_MS).toISOString() });
    // The labs of all tests share one database, in which an address names one account.
    const users = this.state.user.getAll().map((user) => ({ ...user, email: this.getEmail(user) }));
    this.state = putRows(this.state, 'user', users);
  }

  getEmail(user) {
    return `${user.id}@example.org`;
  }

  async createClient() {
    this.clientFactory ??= await this.serveLab(this);
    return this.clientFactory();
  }

  async connectAs(user) {
    const client = await this.createClient();
    await client.signIn(this.getEmail(user));
    return client;
  }

  buildCommand(command, input, user = this.admin) {
    return this.prepareCommand(command, input, user).changeSets[0];
  }

  buildEdit(type, record, changes) {
    const edit = editRecord(type, this.getRow(type, record.id), changes);
    return createChangeSet(this.getContext(), { records: [edit] });
  }

  /** `records` and `events` are `[type, data]` pairs; `id` and `at` have defaults. */
  buildChangeSet({ records = [], events = [] }) {
    return createChangeSet(this.getContext(), {
      records: records.map(([type, data]) =>
        createRecord(type, { id: this.generateId(), ...data }),
      ),
      events: events.map(([type, data]) =>
        createEvent(type, { id: this.generateId(), at: this.now, ...data }),
      ),
    });
  }
}

export function expectError(response, status, code) {
  expect({ status: response.status, body: response.data }).toEqual({
    status,
    body: { code, message: expect.any(String) },
  });
}
