import { TestLab } from '../../testing';
import { getQualifiedRackName, suggestRackName } from '..';

it('leaves the room out of a unique rack name', () => {
  const lab = new TestLab();
  const rack = lab.addRack({ name: 'Rack A' });
  lab.addRack({ name: 'Rack B', room: { name: 'Nursery' } });

  expect(getQualifiedRackName(lab.state, rack)).toBe('Rack A');
});

it('adds the room to a rack name that another room also has', () => {
  const lab = new TestLab();
  lab.addRack({ name: 'rack a' });
  const rack = lab.addRack({ name: 'Rack A', room: { name: 'Nursery' } });

  expect(getQualifiedRackName(lab.state, rack)).toBe('Rack A (Nursery)');
});

it('does not suggest a rack name that is in use', () => {
  const lab = new TestLab();
  lab.addRack({ name: 'Rack 2' });

  expect(suggestRackName(lab.state)).toBe('Rack 3');
});
