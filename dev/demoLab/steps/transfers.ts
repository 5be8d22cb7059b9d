import { listLiveStocks } from '@tankside/domain/counts';
import { sortStocks } from '@tankside/domain/stocks';
import type { TestLab } from '@tankside/domain/testing';
import {
  cancelTransfer,
  receiveImport,
  createTransfer,
  shipExport,
  type TransferLineInput,
} from '@tankside/domain/transfers';

import type { DemoLabBuilder, DemoStep } from '../DemoLabBuilder';
import type { SeededRandom } from '../SeededRandom';
import { getDemoProtocol } from './animalProtocols';
import { QUARANTINE_RACK_NAMES } from './facility';

const RESOURCE_CENTRE = 'Regional Zebrafish Stock Centre';

/** A transfer with `strainNames` is an import. */
const TRANSFERS = [
  { daysAgo: 130, institution: 'Northfield University', state: 'completed', strainNames: [] },
  { daysAgo: 75, institution: 'Lakeside Medical School', state: 'cancelled', strainNames: ['TU'] },
  { daysAgo: 46, institution: 'Harbour Marine Institute', state: 'completed', strainNames: [] },
  { daysAgo: 9, institution: RESOURCE_CENTRE, state: 'completed', strainNames: ['AB', 'WIK'] },
  {
    daysAgo: 4,
    institution: RESOURCE_CENTRE,
    state: 'pending',
    strainNames: ['casper', 'Tg(mpx:GFP)'],
  },
  { daysAgo: 1, institution: 'Northfield University', state: 'pending', strainNames: [] },
] as const;

const PENDING_LEAD_DAYS = 8;
const SHIPPED_COUNT = 6;

export const scheduleTransfers: DemoStep = (builder, random) => {
  const { lab } = builder;
  for (const { daysAgo, institution, state, strainNames } of TRANSFERS) {
    builder.scheduleAction({ daysAgo, hour: 10.5 }, () => {
      const isImport = strainNames.length > 0;
      const { transferId } = lab.runCommand(
        createTransfer,
        {
          direction: isImport ? 'import' : 'export',
          institution,
          permitNo: `${isImport ? 'IMP' : 'EXP'}-${random.drawInteger(10_000, 99_999)}`,
          date: lab.getDate(state === 'pending' ? PENDING_LEAD_DAYS : 0),
          notes: state === 'pending' ? 'Overnight courier. The health report is on file.' : '',
          lines: isImport
            ? strainNames.map((name) => createImportLine(lab, name, random))
            : [createExportLine(lab, random)],
        },
        lab.manager,
      );
      if (state === 'cancelled') lab.runCommand(cancelTransfer, { transferId }, lab.manager);
      if (state !== 'completed') return;
      if (isImport) receiveLines(builder, transferId);
      else lab.runCommand(shipExport, { transferId }, lab.manager);
    });
  }
};

function createImportLine(
  lab: TestLab,
  strainName: string,
  random: SeededRandom,
): TransferLineInput {
  return {
    strainId: lab.addStrain(strainName).id,
    count: 2 * random.drawInteger(5, 8),
    birthDate: lab.getDate(-random.drawInteger(120, 180)),
    ownerId: lab.member.id,
    protocolId: getDemoProtocol(lab, 'colony').id,
  };
}

function createExportLine(lab: TestLab, random: SeededRandom): TransferLineInput {
  const adultStocks = sortStocks(listLiveStocks(lab.state)).filter(
    (stock) => stock.birthDate < lab.getDate(-90) && stock.currentCount > 3 * SHIPPED_COUNT,
  );
  return { stockId: random.pickItem(adultStocks).id, count: SHIPPED_COUNT };
}

/** The lines after the first lose fish in transit. */
function receiveLines(builder: DemoLabBuilder, transferId: string): void {
  const { lab } = builder;
  const tanks = builder.listEmptyTanks(QUARANTINE_RACK_NAMES);
  const arrivals = lab
    .getRow('transfer', transferId)
    .lines.flatMap(({ stockId, birthDate, count }, index) => {
      const tank = tanks[index];
      if (!tank || birthDate === null) return [];
      return {
        stockId,
        birthDate,
        placements: [{ target: { tankId: tank.id }, count: count - index }],
      };
    });
  lab.runCommand(receiveImport, { transferId, arrivals }, lab.manager);
}
