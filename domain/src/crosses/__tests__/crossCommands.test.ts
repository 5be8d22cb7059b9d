import { setUpCross, updateCross } from '..';
import { createCrossFixture } from '../../testing';

describe('setUpCross', () => {
  it('records the stocks of both tanks, dated today', () => {
    const { lab, female, male, tankIds } = createCrossFixture();

    const { crossId } = lab.runCommand(setUpCross, tankIds, lab.otherMember);

    expect(lab.getRow('cross', crossId)).toMatchObject({
      femaleStockId: female.stock.id,
      maleStockId: male.stock.id,
      setupDate: '2027-01-08',
      outcome: 'pending',
    });
  });

  it('refuses a tank without fish', () => {
    const { lab, tankIds } = createCrossFixture();

    expect(lab.getErrorCode(setUpCross, { ...tankIds, maleTankId: lab.addTank().id })).toBe(
      'parentTankEmpty',
    );
  });

  it('refuses a set-up date in the future', () => {
    const { lab, tankIds } = createCrossFixture();

    expect(lab.getErrorCode(setUpCross, { ...tankIds, setupDate: lab.getDate(1) })).toBe(
      'setupDateInFuture',
    );
  });
});

describe('updateCross', () => {
  it.each([
    [3, '2027-01-06'],
    [0, '2027-01-08'],
  ])('dates the fertilization of a cross set up %i days ago %s', (daysAgo, expectedDate) => {
    const { lab, addCross } = createCrossFixture();

    const crossId = addCross({ daysAgo, outcome: 'eggs' });

    expect(lab.getRow('cross', crossId).fertilizationDate).toBe(expectedDate);
  });

  it.each([
    ['fertilizationBeforeSetup', { fertilizationDate: '2027-01-06' }],
    ['fertilizationInFuture', { fertilizationDate: '2027-01-09' }],
    ['setupDateInFuture', { setupDate: '2027-01-09' }],
    ['viableCountExceedsEggs', { eggCount: 100, viableEmbryoCount: 101 }],
    ['crossNotFound', { crossId: 'unknown' }],
  ])('fails with %s', (expectedCode, changes) => {
    const { lab, addCross } = createCrossFixture();

    expect(
      lab.getErrorCode(updateCross, { crossId: addCross(), outcome: 'eggs', ...changes }),
    ).toBe(expectedCode);
  });

  it('clears the clutch when the outcome is corrected to no eggs', () => {
    const { lab, addCross } = createCrossFixture();
    const crossId = addCross({ outcome: 'eggs', eggCount: 100, viableEmbryoCount: 100 });

    lab.runCommand(updateCross, { crossId, outcome: 'noEggs' });

    expect(lab.getRow('cross', crossId)).toMatchObject({
      fertilizationDate: null,
      eggCount: null,
      viableEmbryoCount: null,
    });
  });

  it('refuses to remove the eggs of a raised clutch', () => {
    const { lab, addCross, raiseClutch } = createCrossFixture();
    const crossId = addCross({ outcome: 'eggs' });
    raiseClutch(crossId);

    expect(lab.getErrorCode(updateCross, { crossId, outcome: 'noEggs' })).toBe(
      'clutchAlreadyRaised',
    );
  });

  it('keeps the time of return through a later edit', () => {
    const { lab, addCross } = createCrossFixture();
    const crossId = addCross({ areParentsReturned: true });
    const returnedAt = lab.now;
    lab.advanceClock(60);

    lab.runCommand(updateCross, { crossId, areParentsReturned: true, notes: 'Two pairs' });

    expect(lab.getRow('cross', crossId).parentsReturnedAt).toBe(returnedAt);
  });
});
