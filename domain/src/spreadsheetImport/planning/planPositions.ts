import { forEachInBatches, groupBy, mapInBatches, type Checkpoint } from '../../collections';
import { formatPosition, listRacks, listRooms } from '../../facility';
import { isSlotRangeFree } from '../../integrity';
import type { Rack } from '../../model';
import { normalizeSearchText } from '../../search';
import { getLab, racksByRoomId, type LabState } from '../../state';
import type { Slot } from '../parsing/cellValues';
import { createProblem, type RowProblem } from '../parsing/parseTable';
import type { PlannedRack, PlannedTank, RackAddress } from './importPlan';

const DEFAULT_ADDRESS: RackAddress = { roomName: 'Fish room', rackName: 'Rack 1' };

/** `Rack 3` and `3` name the same rack, and `Room B` and `b` the same room. */
function getNameKey(name: string): string {
  return normalizeSearchText(name).replace(/^(rack|room)[\s#-]+/, '');
}

function getAddressKey({ roomName, rackName }: RackAddress): string {
  return `${getNameKey(roomName)}\n${getNameKey(rackName)}`;
}

export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item[] {
  const key = getNameKey(name);
  return items.filter((item) => getNameKey(item.name) === key);
}

export function findRack(state: LabState, { roomName, rackName }: RackAddress): Rack | undefined {
  const racks = filterByName(state.room.getAll(), roomName).flatMap((room) =>
    state.rack.findBy(racksByRoomId, room.id),
  );
  return filterByName(racks, rackName)[0];
}

function getRackAddress(state: LabState, rack: Rack): RackAddress {
  return { roomName: state.room.get(rack.roomId)?.name ?? '', rackName: rack.name };
}

/** Fills in the names that the file leaves out. Undefined if several of the lab's racks fit. */
function completeAddress(
  state: LabState,
  { roomName, rackName }: RackAddress,
): RackAddress | undefined {
  if (roomName !== '' && rackName !== '') return { roomName, rackName };
  const [match, otherMatch] = listRacks(state)
    .map((rack) => getRackAddress(state, rack))
    .filter((address) => roomName === '' || getNameKey(address.roomName) === getNameKey(roomName))
    .filter((address) => rackName === '' || getNameKey(address.rackName) === getNameKey(rackName));
  if (match) return otherMatch ? undefined : match;
  return {
    roomName: roomName || (listRooms(state)[0]?.name ?? DEFAULT_ADDRESS.roomName),
    rackName: rackName || DEFAULT_ADDRESS.rackName,
  };
}

/** Hands out the slots of the lab's racks and of the racks that the import creates. */
class SlotAllocator {
  readonly newRacks = new Map<string, PlannedRack>();
  private readonly lineNumbersBySlot = new Map<string, number>();

  constructor(private readonly state: LabState) {}

  /** Returns why the slot cannot be used, or undefined once it is reserved for `lineNumber`. */
  reserveSlot(address: RackAddress, slot: Slot, lineNumber: number): string | undefined {
    const { state, newRacks } = this;
    const addressKey = getAddressKey(address);
    const slotKey = `${addressKey}\n${formatPosition(slot)}`;
    const slotName = `${formatPosition(slot)} of “${address.rackName}”`;
    const firstLineNumber = this.lineNumbersBySlot.get(slotKey);
    if (firstLineNumber !== undefined)
      return `${slotName} is already used on line ${firstLineNumber}`;

    const rack = findRack(state, address);
    if (rack && !isSlotRangeFree(state, { ...slot, rackId: rack.id, columnSpan: 1 }))
      return `${slotName} is taken or outside the rack`;
    if (!rack) {
      const newRack = newRacks.get(addressKey);
      const hasRack = newRacks.size + state.rack.getAll().length > 0;
      if (!newRack && hasRack && getLab(state).mode === 'solo')
        return `“${address.rackName}” would be a second rack, which needs a lab server`;
      const rows = Math.max(slot.row, newRack?.rows ?? 0);
      const cols = Math.max(slot.col, newRack?.cols ?? 0);
      newRacks.set(addressKey, { ...(newRack ?? address), rows, cols });
    }
    this.lineNumbersBySlot.set(slotKey, lineNumber);
    return undefined;
  }
}

/** Sets `position` on each of the new `tanks` whose slot is free, and returns the racks to create. */
export async function planPositions(
  state: LabState,
  tanks: readonly PlannedTank[],
  checkpoint?: Checkpoint,
): Promise<{ racks: PlannedRack[]; problems: RowProblem[] }> {
  const requests = await mapInBatches(
    tanks.flatMap((tank) => (tank.row.slot ? { tank, slot: tank.row.slot } : [])),
    (request) => ({ ...request, addressKey: getAddressKey(request.tank.row) }),
    checkpoint,
  );
  const requestsByAddress = groupBy(requests, ({ addressKey }) => addressKey);
  // A solo lab's rack is the one rack in the file, whatever the file calls it.
  const isSingleRack = getLab(state).mode === 'solo' && requestsByAddress.size === 1;
  const soloRack = isSingleRack ? state.rack.getAll()[0] : undefined;

  const allocator = new SlotAllocator(state);
  const problems: RowProblem[] = [];
  for (const rackRequests of requestsByAddress.values()) {
    const address = soloRack
      ? getRackAddress(state, soloRack)
      : completeAddress(state, rackRequests[0].tank.row);
    const positionTank = ({ tank, slot }: { tank: PlannedTank; slot: Slot }) => {
      const refusal = address
        ? allocator.reserveSlot(address, slot, tank.row.lineNumber)
        : 'The row fits several racks';
      if (address && refusal === undefined) tank.position = { ...address, ...slot };
      else
        problems.push(
          createProblem('warning', tank.row, `${refusal}, so the tank gets no position.`),
        );
    };
    await forEachInBatches(rackRequests, positionTank, checkpoint);
  }
  return { racks: [...allocator.newRacks.values()], problems };
}
