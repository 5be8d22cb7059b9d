import { listRacks } from '../facility';
import { listRackTanks } from '../integrity';
import type { Rack } from '../model';
import type { LabState } from '../state';
import { listRackShelves, type TankTarget } from '../tanks';

/** Whether most of the rack's tanks in use are in quarantine. */
function isQuarantineRack(state: LabState, rack: Rack): boolean {
  const tanks = listRackTanks(state, rack.id).filter((tank) => tank.state !== 'empty');
  return tanks.filter((tank) => tank.state === 'quarantine').length > tanks.length / 2;
}

/**
 * Returns the empty tanks, then the free slots, of the quarantine racks or of a lab's only rack.
 * It never suggests one of several colony racks: arriving fish would share its water.
 */
export function suggestArrivalTargets(state: LabState): TankTarget[] {
  const racks = listRacks(state);
  const slots = racks
    .filter((rack) => racks.length === 1 || isQuarantineRack(state, rack))
    .flatMap((rack) => listRackShelves(state, rack).flat());
  return [
    ...slots.flatMap(({ tank }) => (tank?.stockId === null ? [{ tankId: tank.id }] : [])),
    ...slots.flatMap(({ tank, position }) => (tank ? [] : [{ position }])),
  ];
}
