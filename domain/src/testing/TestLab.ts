import { subHours } from 'date-fns';

import {
  createChangeSet,
  createRecord,
  getToday,
  type Command,
  type CommandContext,
} from '../commands';
import { addCalendarDays } from '../dates';
import { addRack, type RackInput } from '../facility';
import type { SlotPosition } from '../integrity';
import {
  userSchema,
  type Entry,
  type EntryType,
  type Lab,
  type Rack,
  type RecordType,
  type Role,
  type RowByType,
  type RowInputByType,
  type Stock,
  type Strain,
  type Tank,
  type User,
  type WaterParam,
} from '../model';
import {
  createInitialEntries,
  createLabState,
  listEntries,
  putRows,
  type LabState,
} from '../state';
import { addStock, type AddStockInput } from '../stocks';
import { createStrain, findSimilarStrain } from '../strains';
import { applyChangeSet, type Acceptance, type ChangeSet, type Rejection } from '../sync';
import { createTank, listRackShelves, type CreateTankInput } from '../tanks';
import { recordWaterReadings } from '../water';
import { generateTestId } from './generateTestId';

export interface TestLabOptions {
  mode?: Lab['mode'];
  now?: string;
  timeZone?: string;
  name?: string;
  generateId?: () => string;
}

interface StockedTankOptions extends Partial<Omit<AddStockInput, 'target'>> {
  strainName?: string;
  ageDays?: number;
  tank?: Partial<CreateTankInput>;
}

/** A lab in memory that tests build through the real commands and `applyChangeSet`. */
export class TestLab {
  state: LabState;
  now: string;
  readonly generateId: () => string;
  readonly admin: User;
  /** In solo mode these three are the admin. */
  readonly manager: User;
  readonly member: User;
  readonly otherMember: User;
  /** The lab and its users, before `log`. */
  readonly initialEntries: Entry[];
  readonly log: { userId: string; changeSet: ChangeSet }[] = [];

  constructor({
    mode = 'server',
    now = '2027-01-08T12:00:00.000Z',
    timeZone = 'UTC',
    name = 'Test Lab',
    generateId = generateTestId,
  }: TestLabOptions = {}) {
    this.generateId = generateId;
    const lab = { id: generateId(), name, mode, timeZone, createdAt: now };
    const admin = { id: generateId(), displayName: 'Lab Admin', email: 'admin@example.org' };
    this.now = now;
    this.state = createLabState(createInitialEntries({ lab, admin }));
    this.admin = this.getRow('user', admin.id);
    const isSolo = mode === 'solo';
    this.manager = isSolo
      ? this.admin
      : this.addUser('manager', 'Facility Manager', 'manager@example.org');
    this.member = isSolo
      ? this.admin
      : this.addUser('member', 'Researcher One', 'member@example.org');
    this.otherMember = isSolo
      ? this.admin
      : this.addUser('member', 'Researcher Two', 'member2@example.org');
    this.initialEntries = listEntries(this.state);
  }

  getContext(user: User = this.admin): CommandContext {
    return { userId: user.id, now: this.now, generateId: this.generateId };
  }

  getRow<Type extends EntryType>(type: Type, id: string): RowByType[Type] {
    const row = this.state[type].get(id);
    if (!row) throw new Error(`${type} ${id} does not exist`);
    return row;
  }

  /** Returns the calendar date `dayOffset` days from today. */
  getDate(dayOffset = 0): string {
    return addCalendarDays(getToday(this.state, this), dayOffset);
  }

  advanceClock(minuteCount: number): void {
    this.now = new Date(Date.parse(this.now) + minuteCount * 60_000).toISOString();
  }

  /** Applies `changeSet` as `user`, and keeps the result if it is accepted. */
  applyChangeSet(changeSet: ChangeSet, user: User = this.admin): Acceptance | Rejection {
    const result = applyChangeSet(this.state, changeSet, this.getContext(user));
    if (result.status === 200) {
      this.state = result.state;
      this.log.push({ userId: user.id, changeSet });
    }
    return result;
  }

  /** Returns the change sets of `command` without applying them, as an offline device would. */
  prepareCommand<Input, Value>(
    command: Command<Input, string, Value>,
    input: Input,
    user: User = this.admin,
  ) {
    const result = command(this.state, input, this.getContext(user));
    if (!result.ok) throw new Error(`${command.name} failed with ${result.errorCode}`);
    return result;
  }

  /** Returns the error code of `command`, or undefined if it succeeds. Applies nothing. */
  getErrorCode<Input>(
    command: Command<Input, string, unknown>,
    input: Input,
    user: User = this.admin,
  ): string | undefined {
    const result = command(this.state, input, this.getContext(user));
    return result.ok ? undefined : result.errorCode;
  }

  /** Runs and applies `command`. Throws if it fails or is rejected. */
  runCommand<Input, Value>(
    command: Command<Input, string, Value>,
    input: Input,
    user: User = this.admin,
  ): Value {
    const { changeSets, value } = this.prepareCommand(command, input, user);
    changeSets.forEach((changeSet) => this.applyOrThrow(changeSet, user));
    return value;
  }

  insertRecord<Type extends RecordType>(
    type: Type,
    data: Omit<RowInputByType[Type], 'id'>,
    user: User = this.admin,
  ): RowByType[Type] {
    const record = createRecord(type, { ...data, id: this.generateId() } as RowInputByType[Type]);
    const { entries } = this.applyOrThrow(
      createChangeSet(this.getContext(user), { records: [record] }),
      user,
    );
    return entries.find((entry) => entry.type === type)?.data as RowByType[Type];
  }

  addRack(overrides: Partial<RackInput> = {}): Rack {
    const [room = { name: 'Fish room' }] = this.state.room.getAll();
    const name = `Rack ${this.state.rack.getAll().length + 1}`;
    const { rackId } = this.runCommand(addRack, {
      name,
      room,
      template: 'generic',
      rows: 3,
      cols: 5,
      defaultVolumeL: 3.5,
      ...overrides,
    });
    return this.getRow('rack', rackId);
  }

  /** Returns the first free slot, adding a rack if there is none. */
  findFreePosition(): SlotPosition {
    const slots = this.state.rack
      .getAll()
      .flatMap((rack) => listRackShelves(this.state, rack).flat());
    return (
      slots.find((slot) => !slot.tank)?.position ?? { rackId: this.addRack().id, row: 1, col: 1 }
    );
  }

  /** Adds an empty tank. The default labels are T-0001, T-0002 and so on. */
  addTank({
    position = this.findFreePosition(),
    ...overrides
  }: Partial<CreateTankInput> = {}): Tank {
    const labelCode = `T-${String(this.state.tank.getAll().length + 1).padStart(4, '0')}`;
    const { tankId } = this.runCommand(createTank, {
      position,
      labelCode,
      volumeL: 3.5,
      columnSpan: 1,
      ...overrides,
    });
    return this.getRow('tank', tankId);
  }

  /** Returns the strain called `name`, adding it if there is none. */
  addStrain(name: string): Strain {
    return (
      findSimilarStrain(this.state, name) ??
      this.getRow('strain', this.runCommand(createStrain, { name }).strainId)
    );
  }

  /** Adds a tank with a stock: by default 10 AB fish, 200 days old, that `member` owns. */
  addStockedTank({
    strainName = 'AB',
    ageDays = 200,
    tank,
    ...overrides
  }: StockedTankOptions = {}): { tank: Tank; stock: Stock } {
    const tankId = this.addTank(tank).id;
    const { stockId } = this.runCommand(addStock, {
      strainId: overrides.strainId ?? this.addStrain(strainName).id,
      birthDate: this.getDate(-ageDays),
      ownerId: this.member.id,
      count: 10,
      target: { tankId },
      ...overrides,
    });
    return { tank: this.getRow('tank', tankId), stock: this.getRow('stock', stockId) };
  }

  /** Adds a reading of a rack or a water system, taken `daysAgo` days ago, and returns its ID. */
  addReading(source: { id: string }, param: WaterParam, value: number, daysAgo = 0): string {
    const at = daysAgo === 0 ? null : subHours(this.now, 24 * daysAgo).toISOString();
    const input = { sourceId: source.id, measurements: [{ param, value }], at };
    const [eventId = ''] = this.runCommand(recordWaterReadings, input).eventIds;
    return eventId;
  }

  private addUser(role: Role, displayName: string, email: string): User {
    const { labId } = this.admin;
    const user = userSchema.parse({
      id: this.generateId(),
      labId,
      role,
      displayName,
      email,
      active: true,
    });
    this.state = putRows(this.state, 'user', [user]);
    return user;
  }

  private applyOrThrow(changeSet: ChangeSet, user: User): Acceptance {
    const result = this.applyChangeSet(changeSet, user);
    if (result.status !== 200) throw new Error(`${result.code}: ${result.message}`);
    return result;
  }
}
