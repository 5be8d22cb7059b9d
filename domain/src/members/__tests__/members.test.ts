import {
  countOwnedLiveStocks,
  editMember,
  isLastAdmin,
  renameLab,
  searchMembers,
  setLabTimeZone,
} from '..';
import { logDeath } from '../../health';
import { getLab } from '../../state';
import { TestLab } from '../../testing';

it('lets a member change their own name', () => {
  const lab = new TestLab();

  lab.runCommand(editMember, { userId: lab.member.id, displayName: 'Postdoc' }, lab.member);

  expect(lab.getRow('user', lab.member.id).displayName).toBe('Postdoc');
});

it.each([{ role: 'manager' }, { active: false }])('rejects %o for the last admin', (changes) => {
  const lab = new TestLab();

  expect(() => lab.runCommand(editMember, { userId: lab.admin.id, ...changes })).toThrow(
    'lastAdmin',
  );
});

it('has no last admin once a second member is promoted', () => {
  const lab = new TestLab();

  lab.runCommand(editMember, { userId: lab.member.id, role: 'admin' });

  expect(isLastAdmin(lab.state, lab.admin.id)).toBe(false);
});

it('ignores a deactivated admin when it looks for the last admin', () => {
  const lab = new TestLab();

  lab.runCommand(editMember, { userId: lab.member.id, role: 'admin', active: false });

  expect(isLastAdmin(lab.state, lab.admin.id)).toBe(true);
});

it('lists members by name, with the deactivated ones last', () => {
  const lab = new TestLab();
  lab.runCommand(editMember, { userId: lab.manager.id, active: false });

  const names = searchMembers(lab.state, '').map((user) => user.displayName);

  expect(names).toEqual(['Lab Admin', 'Researcher One', 'Researcher Two', 'Facility Manager']);
});

it('finds a member by email', () => {
  const lab = new TestLab();

  expect(searchMembers(lab.state, 'member2@')).toEqual([lab.otherMember]);
});

it('counts only the live stocks of the member', () => {
  const lab = new TestLab();
  lab.addStockedTank();
  lab.addStockedTank({ ownerId: lab.otherMember.id });
  const { tank, stock } = lab.addStockedTank({ count: 1 });
  lab.runCommand(logDeath, { tankId: tank.id, stockId: stock.id, count: 1 });

  expect(countOwnedLiveStocks(lab.state, lab.member.id)).toBe(1);
});

it('renames the lab and keeps its time zone', () => {
  const lab = new TestLab({ timeZone: 'Europe/Zurich' });

  lab.runCommand(renameLab, { name: 'Fin Lab' }, lab.manager);

  expect(getLab(lab.state)).toMatchObject({ name: 'Fin Lab', timeZone: 'Europe/Zurich' });
});

it('dates today in the new time zone', () => {
  const lab = new TestLab({ now: '2027-01-08T12:00:00.000Z' });

  lab.runCommand(setLabTimeZone, { timeZone: 'Pacific/Auckland' });

  expect(lab.getDate()).toBe('2027-01-09');
});

it('refuses an unknown time zone', () => {
  expect(() => new TestLab().runCommand(setLabTimeZone, { timeZone: 'Mars/Olympus' })).toThrow(
    'invalidEntry',
  );
});
