import { saveBioTool } from '@tankside/domain/bioTools';
import { saveExperiment } from '@tankside/domain/experiments';
import type { BioTool } from '@tankside/domain/model';
import { stocksByStrainId } from '@tankside/domain/state';
import { sortStocks } from '@tankside/domain/stocks';

import type { DemoStep } from '../DemoLabBuilder';
import { getDemoProtocol, type DemoProtocolName } from './animalProtocols';

type ToolRow = [
  kind: BioTool['kind'],
  name: string,
  location: string,
  strainNames: string[],
  notes: string,
];

const TOOL_ROWS: ToolRow[] = [
  ['plasmid', 'pTol2-myl7:EGFP', '−20 °C, box 2, A4', ['Tg(myl7:EGFP)'], 'Ampicillin. 410 ng/µL.'],
  ['plasmid', 'pCS2-transposase', '−20 °C, box 1, A1', [], 'Linearize with NotI.'],
  ['plasmid', 'pTol2-elavl3:GCaMP6s', '−20 °C, box 2, C7', ['Tg(elavl3:GCaMP6s)'], ''],
  ['plasmid', 'pT3TS-nCas9n', '−20 °C, box 1, B3', [], 'Linearize with XbaI.'],
  ['BAC', 'olig2 BAC', '−80 °C, rack 3, box 1', ['Tg(olig2:EGFP)'], 'Glycerol stock.'],
  ['BAC', 'mpx BAC', '−80 °C, rack 3, box 1', ['Tg(mpx:GFP)'], 'Chloramphenicol.'],
  [
    'antibody',
    'Anti-GFP, chicken polyclonal',
    '4 °C, antibody box, 12',
    ['Tg(fli1:EGFP)', 'Tg(kdrl:EGFP)', 'Tg(isl1:GFP)'],
    'Use at 1:500 on whole mounts. Three aliquots left.',
  ],
  ['antibody', 'MF20 (myosin heavy chain)', '4 °C, antibody box, 3', ['silent heart'], '1:20.'],
  ['antibody', 'Anti-PCNA', '−20 °C, antibody box, 7', [], 'Needs antigen retrieval.'],
  ['other', 'tnnt2a morpholino', 'Injection room, drawer 2', ['silent heart'], '1 mM.'],
  ['other', 'tp53 genotyping primers', '−20 °C, primer box, D2', ['tp53 M214K'], ''],
];

type ExperimentRow = [
  title: string,
  protocolName: DemoProtocolName,
  startDaysAgo: number,
  strainNames: string[],
  notes: string,
];

const EXPERIMENT_ROWS: ExperimentRow[] = [
  [
    'Macrophages after fin injury',
    'heart',
    -6,
    ['Tg(mpeg1:EGFP)', 'Tg(mpx:GFP)'],
    'Image at 1, 6 and 24 hours after injury. The confocal is booked.',
  ],
  [
    'Coronary regrowth after cryoinjury',
    'heart',
    21,
    ['Tg(fli1:EGFP)', 'Tg(kdrl:EGFP)', 'Tg(myl7:EGFP)'],
    'Collect hearts at 7, 14 and 30 days. Six fish per time point.',
  ],
  ['Whole-brain imaging of prey capture', 'neural', 48, ['Tg(elavl3:GCaMP6s)'], 'Larvae at 6 dpf.'],
  ['Myelination time course', 'neural', 110, ['Tg(olig2:EGFP)', 'Tg(sox10:mRFP)'], ''],
  ['Tumour onset in double mutants', 'tumour', 200, ['tp53 M214K', 'ptenb'], 'Check weekly.'],
];

/** An experiment is recorded this many days before it starts. */
const PLANNING_DAY_COUNT = 10;

export const scheduleResearch: DemoStep = (builder, random) => {
  const { lab } = builder;
  const listStrainIds = (names: string[]) => names.map((name) => lab.addStrain(name).id);

  for (const [kind, name, location, strainNames, notes] of TOOL_ROWS) {
    builder.scheduleAction({ daysAgo: random.drawInteger(5, 170), hour: 13 }, () => {
      const input = { kind, name, location, notes, strainIds: listStrainIds(strainNames) };
      lab.runCommand(saveBioTool, input, random.pickItem([lab.member, lab.otherMember]));
    });
  }

  for (const [title, protocolName, startDaysAgo, strainNames, notes] of EXPERIMENT_ROWS) {
    builder.scheduleAction({ daysAgo: startDaysAgo + PLANNING_DAY_COUNT, hour: 15 }, () => {
      const stocks = listStrainIds(strainNames).flatMap((strainId) =>
        sortStocks(lab.state.stock.findBy(stocksByStrainId, strainId)).slice(0, 2),
      );
      const input = {
        title,
        notes,
        protocolId: getDemoProtocol(lab, protocolName).id,
        start: builder.getDate(-startDaysAgo),
        stockIds: stocks.map((stock) => stock.id),
      };
      lab.runCommand(saveExperiment, input, lab.state.user.get(stocks[0]?.ownerId));
    });
  }
};
