import { moveToProtocol } from '@tankside/domain/animalCare';
import {
  getToday,
  voidEvents,
  type Command,
  type CommandContext,
  type CommandResult,
} from '@tankside/domain/commands';
import { setUpCross, updateCross } from '@tankside/domain/crosses';
import { addRack, deleteRack, editRack, RACK_PRESETS, renameRoom } from '@tankside/domain/facility';
import { logDeath, logSickness } from '@tankside/domain/health';
import { editMember, renameLab } from '@tankside/domain/members';
import { deleteProtocol, saveProtocol } from '@tankside/domain/protocols';
import { signRack } from '@tankside/domain/rounds';
import type { LabState } from '@tankside/domain/state';
import * as stocks from '@tankside/domain/stocks';
import { createStrain, deleteStrain, editStrain } from '@tankside/domain/strains';
import * as tanks from '@tankside/domain/tanks';
import * as transfers from '@tankside/domain/transfers';
import { deleteWaterSystem, recordWaterReadings, saveWaterSystem } from '@tankside/domain/water';

import type { SeededRandom } from '../demoLab/SeededRandom';
import { INITIAL_LAB } from './initialLab';
import { InputPicker } from './InputPicker';

const MAX_ATTEMPT_COUNT = 5;
const BIRTH_DATE = '2025-06-01';

type PickedCommand = Command<InputPicker, string, unknown>;

/** Returns `weight` copies of `command` with a random input. */
function defineCommand<Input>(
  weight: number,
  command: Command<Input, string, unknown>,
  pickInput: (picker: InputPicker) => NoInfer<Input>,
): PickedCommand[] {
  return Array<PickedCommand>(weight).fill((state, picker, context) =>
    command(state, pickInput(picker), context),
  );
}

function pickRackFields(picker: InputPicker) {
  const size = { rows: picker.random.drawInteger(1, 3), cols: picker.random.drawInteger(2, 5) };
  const room = { id: picker.pickId('room') };
  return { ...RACK_PRESETS.generic, ...size, room, name: picker.pickName() };
}

const FISH_COMMANDS = [
  defineCommand(6, logDeath, (picker) => picker.pickFish()),
  defineCommand(1, logSickness, (picker) => picker.pickFish()),
  defineCommand(3, tanks.recountFish, (picker) => ({
    ...picker.pickFish(),
    count: picker.random.drawInteger(0, 20),
  })),
  defineCommand(6, tanks.moveFish, (picker) => ({
    ...picker.pickFish(),
    target: picker.pickTarget(),
  })),
  defineCommand(6, voidEvents, (picker) => {
    const eventTypes = ['healthEvent', 'countEvent', 'waterReading', 'roundEvent'] as const;
    const eventType = picker.random.pickItem(eventTypes);
    return { eventType, eventIds: [picker.pickId(eventType)] };
  }),
  defineCommand(2, stocks.addStock, (picker) => ({
    strainId: picker.pickId('strain'),
    birthDate: BIRTH_DATE,
    count: 10,
    target: picker.pickTarget(),
  })),
  defineCommand(2, stocks.spawnStock, (picker) => ({
    strainId: picker.pickId('strain'),
    femaleParentId: picker.pickId('stock'),
    maleParentId: picker.pickId('stock'),
    birthDate: picker.today,
    count: 30,
    target: picker.pickTarget(),
  })),
  defineCommand(4, stocks.distributeStock, (picker) => {
    const { stockId, count } = picker.pickFish();
    return { stockId, groups: [{ target: picker.pickTarget(), count }] };
  }),
  defineCommand(5, stocks.editStock, (picker) => ({
    stockId: picker.pickId('stock'),
    ...picker.random.pickItem([
      { notes: picker.pickName() },
      { code: picker.pickName() },
      { ownerId: picker.pickId('user') },
      { strainId: picker.pickId('strain') },
      { maleParentId: picker.pickId('stock') },
      { initialCount: picker.random.drawInteger(5, 30) },
    ]),
  })),
  defineCommand(2, stocks.deleteStock, (picker) => ({ stockId: picker.pickId('stock') })),
  defineCommand(1, moveToProtocol, (picker) => ({
    stockIds: [picker.pickId('stock'), picker.pickId('stock')],
    protocolId: picker.pickId('protocol'),
  })),
  defineCommand(1, setUpCross, (picker) => ({
    femaleTankId: picker.pickId('tank'),
    maleTankId: picker.pickId('tank'),
  })),
  defineCommand(1, updateCross, (picker) => ({
    crossId: picker.pickId('cross'),
    areParentsReturned: picker.pickBoolean(),
  })),
];

const TRANSFER_COMMANDS = [
  defineCommand(1, transfers.createTransfer, (picker) => {
    const { stockId, count } = picker.pickFish();
    const details = { institution: picker.pickName(), permitNo: 'P-2', date: picker.today };
    return { ...details, direction: 'export' as const, lines: [{ stockId, count }] };
  }),
  defineCommand(2, transfers.shipExport, (picker) => ({ transferId: picker.pickId('transfer') })),
  defineCommand(2, transfers.receiveImport, (picker) => {
    const { id: transferId, lines } = picker.pickRow('transfer');
    const arrivals = lines.map(({ stockId, count }) => ({
      stockId,
      birthDate: BIRTH_DATE,
      placements: [{ target: picker.pickTarget(), count }],
    }));
    return { transferId, arrivals };
  }),
  defineCommand(1, transfers.cancelTransfer, (picker) => ({
    transferId: picker.pickId('transfer'),
  })),
];

const FACILITY_COMMANDS = [
  defineCommand(1, tanks.createTank, (picker) => ({
    position: picker.pickPosition(),
    labelCode: picker.pickName(),
    volumeL: 3.5,
    columnSpan: picker.random.drawInteger(1, 2),
  })),
  defineCommand(2, tanks.moveTank, (picker) => ({
    tankId: picker.pickId('tank'),
    position: picker.pickPosition(),
  })),
  defineCommand(1, tanks.relabelTank, (picker) => ({
    tankId: picker.pickId('tank'),
    labelCode: picker.pickName(),
  })),
  defineCommand(1, tanks.setQuarantine, (picker) => ({
    tankId: picker.pickId('tank'),
    isQuarantined: picker.pickBoolean(),
  })),
  defineCommand(2, tanks.retireTank, (picker) => ({ tankId: picker.pickId('tank') })),
  defineCommand(1, addRack, pickRackFields),
  defineCommand(1, editRack, (picker) => ({
    ...pickRackFields(picker),
    rackId: picker.pickId('rack'),
  })),
  defineCommand(1, deleteRack, (picker) => ({ rackId: picker.pickId('rack') })),
  defineCommand(1, renameRoom, (picker) => ({
    roomId: picker.pickId('room'),
    name: picker.pickName(),
  })),
  defineCommand(1, signRack, (picker) => ({ rackId: picker.pickId('rack'), isFed: true })),
  defineCommand(1, recordWaterReadings, (picker) => ({
    sourceId: picker.pickId(picker.pickBoolean() ? 'rack' : 'waterSystem'),
    measurements: [{ param: 'pH' as const, value: picker.random.drawInteger(6, 9) }],
  })),
  defineCommand(1, saveWaterSystem, (picker) => ({
    name: picker.pickName(),
    rackIds: [picker.pickId('rack')],
  })),
  defineCommand(1, deleteWaterSystem, (picker) => ({
    waterSystemId: picker.pickId('waterSystem'),
  })),
];

const LAB_COMMANDS = [
  defineCommand(1, createStrain, (picker) => ({ name: picker.pickName() })),
  defineCommand(1, editStrain, (picker) => ({
    strainId: picker.pickId('strain'),
    description: picker.pickName(),
  })),
  defineCommand(1, deleteStrain, (picker) => ({ strainId: picker.pickId('strain') })),
  defineCommand(1, saveProtocol, (picker) => ({
    title: picker.pickName(),
    kind: 'animalProtocol' as const,
  })),
  defineCommand(1, deleteProtocol, (picker) => ({ protocolId: picker.pickId('protocol') })),
  defineCommand(1, renameLab, (picker) => ({ name: picker.pickName() })),
  // The first admin is left alone, since the end of a run signs in with that account.
  defineCommand(2, editMember, (picker) => ({
    userId: picker.random.pickItem(INITIAL_LAB.otherUsers).id,
    role: picker.random.pickItem(['member', 'manager', 'admin'] as const),
    active: picker.random.drawBoolean(0.8),
  })),
];

const COMMANDS = [FISH_COMMANDS, TRANSFER_COMMANDS, FACILITY_COMMANDS, LAB_COMMANDS].flat(2);

/** A command that tries random ones, and returns the first success or the last failure. */
export function runRandomCommand(
  state: LabState,
  random: SeededRandom,
  context: CommandContext,
): CommandResult<string, unknown> {
  const picker = new InputPicker(state, random, getToday(state, context));
  for (let attemptCount = 1; ; attemptCount += 1) {
    const result = random.pickItem(COMMANDS)(state, picker, context);
    if (result.ok || attemptCount === MAX_ATTEMPT_COUNT) return result;
  }
}
