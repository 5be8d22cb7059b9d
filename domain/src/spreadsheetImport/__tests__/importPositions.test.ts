import { clearTankPositions, listTanksToPlace, placeTanks, planRackFill } from '..';
import { formatPosition } from '../../facility';
import { TestLab } from '../../testing';
import { getLabelledTank, importLines, listMessages } from './importFixtures';

/** Imports the tanks K1, K2 and so on. Each location is `room,rack,position`. */
function importLocations(lab, locations) {
  const lines = locations.map((location, index) => `K${index + 1},AB,2026-03-14,5,${location}`);
  return importLines(lab, ['Tank,Strain,Born,Fish,Room,Rack,Position', ...lines]);
}

describe('positions in the file', () => {
  it('creates the missing room once, and racks that fit the positions', async () => {
    const lab = new TestLab();

    await importLocations(lab, ['West,R1,A7', 'west,r1,C2', 'West,R2,A1']);

    expect(lab.state.room.getAll()).toMatchObject([{ name: 'West' }]);
    expect(getLabelledTank(lab, 'K2')).toMatchObject({
      position: 'C2',
      rack: { name: 'R1', rows: 3, cols: 7 },
    });
  });

  it('finds a rack of the lab by its number', async () => {
    const lab = new TestLab();
    lab.addRack();
    const rack = lab.addRack({ name: 'Rack 2' });

    await importLocations(lab, [',2,B2']);

    expect(getLabelledTank(lab, 'K1').rack).toBe(rack);
  });

  it.each([
    [',Rack 1,A1', 'A1 of “Rack 1” is taken or outside the rack'],
    [',Rack 1,A2', 'A2 of “Rack 1” is already used on line 2'],
    [',,A3', 'The row fits several racks'],
    [',Rack 1,top left', 'Position “top left” is not a slot from A1 to T30'],
  ])('imports a tank at %s without a position', async (location, expectedCause) => {
    const lab = new TestLab();
    lab.addTank();
    lab.addRack();

    const plan = await importLocations(lab, [',Rack 1,A2', location]);

    expect(listMessages(plan)).toEqual([`3: ${expectedCause}, so the tank gets no position.`]);
    expect(getLabelledTank(lab, 'K2').position).toBeUndefined();
  });

  it('creates only one rack in solo mode', async () => {
    const lab = new TestLab({ mode: 'solo' });

    const plan = await importLocations(lab, [',R1,A1', ',R2,A1']);

    expect(lab.state.rack.getAll()).toMatchObject([{ name: 'R1' }]);
    expect(listMessages(plan)).toEqual([expect.stringContaining('3: “R2” would be a second rack')]);
  });

  it('takes the only rack in the file for the solo rack', async () => {
    const lab = new TestLab({ mode: 'solo' });
    const rack = lab.addRack();

    await importLocations(lab, ['West,Main,B2']);

    expect(getLabelledTank(lab, 'K1').rack).toBe(rack);
  });
});

describe('placing tanks afterwards', () => {
  async function createFixture(tankCount) {
    const lab = new TestLab();
    const rack = lab.addRack({ rows: 2, cols: 3 });
    lab.addTank({ position: { rackId: rack.id, row: 1, col: 2 } });
    await importLocations(lab, Array(tankCount).fill(',,'));
    return { lab, rack, tanks: listTanksToPlace(lab.state, lab.admin) };
  }
  const listPositions = (placements) => placements.map(({ position }) => formatPosition(position));

  it('fills the free slots in label order until the rack is full', async () => {
    const { lab, rack, tanks } = await createFixture(10);

    lab.runCommand(placeTanks, { placements: planRackFill(lab.state, rack, tanks) });

    const positions = ['K1', 'K2', 'K5', 'K10'].map(
      (label) => getLabelledTank(lab, label).position,
    );
    expect(positions).toEqual(['A1', 'A3', 'B3', undefined]);
  });

  it('starts at the chosen slot', async () => {
    const { lab, rack, tanks } = await createFixture(2);

    expect(listPositions(planRackFill(lab.state, rack, tanks, { row: 2, col: 2 }))).toEqual([
      'B2',
      'B3',
    ]);
  });

  it('leaves room for a wide tank', async () => {
    const { lab, rack, tanks } = await createFixture(2);

    expect(
      listPositions(planRackFill(lab.state, rack, [{ ...tanks[0], columnSpan: 2 }, tanks[1]])),
    ).toEqual(['B1', 'B3']);
  });

  it('refuses a slot that was taken after the preview', async () => {
    const { lab, rack, tanks } = await createFixture(1);
    const placements = planRackFill(lab.state, rack, tanks);
    lab.addTank({ position: placements[0].position });

    expect(lab.getErrorCode(placeTanks, { placements })).toBe('slotTaken');
  });

  it('takes the tanks off the rack again', async () => {
    const { lab, rack, tanks } = await createFixture(2);
    const placements = planRackFill(lab.state, rack, tanks);
    lab.runCommand(placeTanks, { placements });

    lab.runCommand(clearTankPositions, { placements });

    expect(listTanksToPlace(lab.state, lab.admin)).toHaveLength(2);
  });

  it('offers a member none of the tanks of others', async () => {
    const { lab } = await createFixture(2);

    expect(listTanksToPlace(lab.state, lab.member)).toEqual([]);
  });
});
