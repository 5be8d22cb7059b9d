import {
  addRack,
  getDefaultColumnSpan,
  RACK_PRESETS,
  type RackLayout,
} from '@tankside/domain/facility';
import type { Rack } from '@tankside/domain/model';
import type { TestLab } from '@tankside/domain/testing';

import { LAB_AGE_DAYS, type DemoStep } from '../DemoLabBuilder';
import type { SeededRandom } from '../SeededRandom';

export const ADULT_RACK_NAMES = ['Rack A', 'Rack B', 'Rack C', 'Rack D'];
export const NURSERY_RACK_NAMES = ['Nursery 1', 'Nursery 2'];
export const QUARANTINE_RACK_NAMES = ['Quarantine'];

const RACK_GROUPS: { roomName: string; rackNames: string[]; layout: RackLayout }[] = [
  { roomName: 'Main fish room', rackNames: ADULT_RACK_NAMES, layout: RACK_PRESETS.zebtecStandard },
  {
    roomName: 'Nursery and quarantine',
    rackNames: NURSERY_RACK_NAMES,
    layout: { template: 'generic', rows: 4, cols: 9, defaultVolumeL: 3.5 },
  },
  {
    roomName: 'Nursery and quarantine',
    rackNames: QUARANTINE_RACK_NAMES,
    layout: { template: 'generic', rows: 4, cols: 6, defaultVolumeL: 3.5 },
  },
];

const WIDE_TANK_VOLUME_L = 8;

export const scheduleFacility: DemoStep = (builder, random) => {
  const { lab } = builder;
  builder.scheduleAction({ daysAgo: LAB_AGE_DAYS, hour: 9 }, () => {
    for (const { roomName, rackNames, layout } of RACK_GROUPS) {
      for (const name of rackNames) {
        const room = lab.state.room.getAll().find((other) => other.name === roomName) ?? {
          name: roomName,
        };
        const { rackId } = lab.runCommand(addRack, { ...layout, name, room }, lab.manager);
        fillRack(lab, lab.getRow('rack', rackId), random);
      }
    }
  });
};

/** Puts a tank in most slots, and some wide tanks on the bottom shelf of a ZebTEC rack. */
function fillRack(lab: TestLab, rack: Rack, random: SeededRandom): void {
  for (let row = 1; row <= rack.rows; row++) {
    const hasWideTanks = rack.template === 'makerPreset' && row === rack.rows;
    let col = 1;
    while (col <= rack.cols) {
      const isWide = hasWideTanks && col < rack.cols && random.drawBoolean(0.4);
      const volumeL = isWide ? WIDE_TANK_VOLUME_L : rack.defaultVolumeL;
      const columnSpan = getDefaultColumnSpan(rack, volumeL);
      if (random.drawBoolean(0.92))
        lab.addTank({ position: { rackId: rack.id, row, col }, volumeL, columnSpan });
      col += columnSpan;
    }
  }
}
