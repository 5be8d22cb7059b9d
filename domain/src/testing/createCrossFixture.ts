import { setUpCross, updateCross, type UpdateCrossInput } from '../crosses';
import { spawnStock } from '../stocks';
import { TestLab, type TestLabOptions } from './TestLab';

/** A lab with casper females in T-0001 and AB males in T-0002. `member` sets up its crosses. */
export function createCrossFixture(labOptions: TestLabOptions = {}) {
  const lab = new TestLab(labOptions);
  const protocol = lab.insertRecord('protocol', {
    title: 'Colony',
    kind: 'animalProtocol',
    approvedFishLimit: 1_000,
  });
  const female = lab.addStockedTank({
    strainName: 'casper',
    code: 'FEM-1',
    protocolId: protocol.id,
  });
  const male = lab.addStockedTank({ code: 'MAL-1' });
  const tankIds = { femaleTankId: female.tank.id, maleTankId: male.tank.id };

  function addCross({
    daysAgo = 1,
    ...changes
  }: Partial<UpdateCrossInput> & { daysAgo?: number } = {}) {
    const { crossId } = lab.runCommand(
      setUpCross,
      { ...tankIds, setupDate: lab.getDate(-daysAgo) },
      lab.member,
    );
    lab.runCommand(updateCross, { crossId, ...changes }, lab.member);
    return crossId;
  }

  function getSpawnInput(crossId: string) {
    return {
      crossId,
      femaleParentId: female.stock.id,
      maleParentId: male.stock.id,
      strainId: female.stock.strainId,
      birthDate: lab.getDate(),
      count: 50,
      target: { tankId: lab.addTank().id },
    };
  }

  const raiseClutch = (crossId: string) =>
    lab.runCommand(spawnStock, getSpawnInput(crossId)).stockId;
  return { lab, protocol, female, male, tankIds, addCross, getSpawnInput, raiseClutch };
}
