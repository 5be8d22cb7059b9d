import { TestLab } from '../../testing';
import { resolveTankTargets } from '..';

it('refuses a target that is listed twice', () => {
  const lab = new TestLab();
  const target = { position: lab.findFreePosition() };

  const result = resolveTankTargets(lab.state, [target, target], lab.getContext());

  expect(result).toEqual({ ok: false, errorCode: 'targetOccupied' });
});
