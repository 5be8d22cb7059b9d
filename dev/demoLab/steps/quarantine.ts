import { addStock } from '@tankside/domain/stocks';
import { setQuarantine } from '@tankside/domain/tanks';

import type { DemoStep } from '../DemoLabBuilder';
import { getDemoProtocol } from './animalProtocols';
import { QUARANTINE_RACK_NAMES } from './facility';

const ARRIVALS = [
  { daysAgo: 24, strainNames: ['TU', 'WIK', 'casper'], hasProtocol: true },
  {
    daysAgo: 11,
    strainNames: ['Tg(mpx:GFP)', 'Tg(mpeg1:EGFP)', 'Tg(gfap:GFP)'],
    hasProtocol: true,
  },
  { daysAgo: 3, strainNames: ['Tg(isl1:GFP)', 'golden'], hasProtocol: false },
];

export const scheduleQuarantine: DemoStep = (builder, random) => {
  const { lab } = builder;
  for (const { daysAgo, strainNames, hasProtocol } of ARRIVALS) {
    builder.scheduleAction({ daysAgo, hour: 13 }, () => {
      for (const strainName of strainNames) {
        const tankId = random.pickItem(builder.listEmptyTanks(QUARANTINE_RACK_NAMES)).id;
        const pairCount = random.drawInteger(3, 6);
        const input = {
          strainId: lab.addStrain(strainName).id,
          protocolId: hasProtocol ? getDemoProtocol(lab, 'colony').id : null,
          birthDate: lab.getDate(-random.drawInteger(280, 340)),
          notes: 'From another facility. Only bleached embryos may enter the main room.',
          count: 2 * pairCount,
          femaleCount: pairCount,
          maleCount: pairCount,
          target: { tankId },
        };
        lab.runCommand(addStock, input, lab.manager);
        lab.runCommand(setQuarantine, { tankId, isQuarantined: true }, lab.manager);
      }
    });
  }
};
