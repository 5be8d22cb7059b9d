import { listOpenAssignments } from '@tankside/domain/counts';
import { logDeath } from '@tankside/domain/health';
import type { Stock, User } from '@tankside/domain/model';
import { stocksByStrainId } from '@tankside/domain/state';
import { addStock, spawnStock } from '@tankside/domain/stocks';
import { moveFish } from '@tankside/domain/tanks';
import type { TestLab } from '@tankside/domain/testing';

import { LAB_AGE_DAYS, type DemoLabBuilder, type DemoStep } from '../DemoLabBuilder';
import type { SeededRandom } from '../SeededRandom';
import { getDemoProtocol } from './animalProtocols';
import { ADULT_RACK_NAMES, NURSERY_RACK_NAMES } from './facility';
import { DEMO_STRAINS, type DemoStrain } from './strainCatalog';
import { isTransgenic } from './strains';

const ADULT_AGE_DAYS = 100;

/** Not bred for this many days, so that they are due for renewal. */
const IDLE_DAY_COUNTS: Record<string, number> = { albino: 370, 'Tg(mnx1:GFP)': 420, cloche: 545 };

/** Breeds each strain about every five months. Each stock moves to an adult rack and is retired. */
export const scheduleStocks: DemoStep = (builder, random) => {
  for (const strain of DEMO_STRAINS) {
    let generationDaysAgo = LAB_AGE_DAYS - random.drawInteger(1, 140);
    while (generationDaysAgo > (IDLE_DAY_COUNTS[strain.name] ?? 0)) {
      const stockCount = strain.name === 'AB' ? 6 : random.pickItem([1, 1, 2, 2, 3]);
      for (let index = 0; index < stockCount; index++) {
        const time = {
          daysAgo: generationDaysAgo - 7 * index,
          hour: 10 + 6 * random.drawFraction(),
        };
        builder.scheduleAction(time, () => raiseStock(builder, random, strain, time.daysAgo));
      }
      generationDaysAgo -= random.drawInteger(125, 175);
    }
  }
};

function raiseStock(
  builder: DemoLabBuilder,
  random: SeededRandom,
  strain: DemoStrain,
  daysAgo: number,
): void {
  const { lab } = builder;
  const owner = getOwner(lab, strain);
  const femaleParent = findYoungestAdultStock(lab, strain.name);
  const isOutcross =
    femaleParent !== undefined && strain.protocolName !== 'colony' && random.drawBoolean(0.4);
  const maleParent = isOutcross ? findYoungestAdultStock(lab, 'AB') : femaleParent;
  const input = {
    strainId: lab.addStrain(strain.name).id,
    protocolId: getDemoProtocol(lab, strain.protocolName).id,
    birthDate: lab.getDate(-5),
    genotype: getGenotype(strain, isOutcross),
    notes: random.drawBoolean(0.1) ? 'Embryos bleached at 24 hpf.' : '',
    count: random.drawBoolean(0.02) ? 42 : random.drawInteger(12, 32),
    target: { tankId: random.pickItem(builder.listEmptyTanks(NURSERY_RACK_NAMES)).id },
  };
  const { stockId } =
    femaleParent && maleParent
      ? lab.runCommand(
          spawnStock,
          { ...input, femaleParentId: femaleParent.id, maleParentId: maleParent.id },
          owner,
        )
      : lab.runCommand(addStock, input, owner);

  builder.scheduleAction({ daysAgo: daysAgo - ADULT_AGE_DAYS, hour: 14 }, () =>
    moveToAdultRack(builder, random, stockId, owner),
  );
  builder.scheduleAction({ daysAgo: daysAgo - random.drawInteger(470, 540), hour: 11 }, () => {
    if (findYoungestAdultStock(lab, strain.name)?.id !== stockId) retireStock(lab, stockId, owner);
  });
}

function getOwner(lab: TestLab, { protocolName }: DemoStrain): User {
  const owners = {
    colony: lab.manager,
    heart: lab.member,
    neural: lab.otherMember,
    tumour: lab.admin,
  };
  return owners[protocolName];
}

function getGenotype(strain: DemoStrain, isOutcross: boolean): string {
  if (isTransgenic(strain)) return isOutcross ? 'het' : 'screened positive';
  return strain.protocolName === 'colony' ? '' : 'het';
}

function findYoungestAdultStock(lab: TestLab, strainName: string): Stock | undefined {
  const latestBirthDate = lab.getDate(-ADULT_AGE_DAYS);
  return lab.state.stock
    .findBy(stocksByStrainId, lab.addStrain(strainName).id)
    .filter((stock) => stock.status === 'live' && stock.birthDate <= latestBirthDate)
    .sort((first, second) => second.birthDate.localeCompare(first.birthDate))[0];
}

/** Sexes the fish. Some stocks get one tank for each sex. */
function moveToAdultRack(
  builder: DemoLabBuilder,
  random: SeededRandom,
  stockId: string,
  owner: User,
): void {
  const { lab } = builder;
  for (const { tankId, count } of listOpenAssignments(lab.state, stockId)) {
    const femaleCount = Math.round(count * (0.35 + 0.3 * random.drawFraction()));
    const maleCount = count - femaleCount;
    const groups =
      count >= 26 && random.drawBoolean(0.3)
        ? [
            { count: femaleCount, femaleCount, maleCount: 0 },
            { count: maleCount, femaleCount: 0, maleCount },
          ]
        : [{ count, femaleCount, maleCount }];
    for (const group of groups) {
      const target = { tankId: random.pickItem(builder.listEmptyTanks(ADULT_RACK_NAMES)).id };
      lab.runCommand(moveFish, { ...group, tankId, target }, owner);
    }
  }
}

function retireStock(lab: TestLab, stockId: string, owner: User): void {
  for (const { tankId, count } of listOpenAssignments(lab.state, stockId))
    lab.runCommand(logDeath, { tankId, count, cause: 'euthanized' }, owner);
}
