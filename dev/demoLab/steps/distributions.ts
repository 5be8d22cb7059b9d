import { listLiveStocks } from '@tankside/domain/counts';
import { distributeStock } from '@tankside/domain/stocks';

import type { DemoLabBuilder, DemoStep } from '../DemoLabBuilder';
import type { SeededRandom } from '../SeededRandom';
import { ADULT_RACK_NAMES } from './facility';

const GENOTYPES = ['hom', 'wild-type siblings'];

/** Sorts a few young adult stocks by genotype. The heterozygous fish stay in the source. */
export const scheduleDistributions: DemoStep = (builder, random) => {
  for (const daysAgo of [120, 75, 30, 9])
    builder.scheduleAction({ daysAgo, hour: 15.5 }, () => distributeByGenotype(builder, random));
};

function distributeByGenotype(builder: DemoLabBuilder, random: SeededRandom): void {
  const { lab } = builder;
  const candidates = listLiveStocks(lab.state).filter(
    (stock) =>
      stock.genotype === 'het' &&
      stock.femaleParentId === stock.maleParentId &&
      stock.currentCount >= 20 &&
      stock.birthDate < lab.getDate(-100) &&
      stock.birthDate > lab.getDate(-300),
  );
  if (candidates.length === 0) return;

  const source = random.pickItem(candidates);
  const groups = builder
    .listEmptyTanks(ADULT_RACK_NAMES)
    .slice(0, GENOTYPES.length)
    .map((tank, index) => ({
      target: { tankId: tank.id },
      count: Math.floor(source.currentCount / 4),
      genotype: GENOTYPES[index],
    }));
  lab.runCommand(
    distributeStock,
    { stockId: source.id, groups },
    lab.getRow('user', source.ownerId),
  );
}
