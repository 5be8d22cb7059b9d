import { pressButton } from '@tankside/dev/userActions';
import { renderAsync, screen } from '@testing-library/react-native';

import { ActionButton } from '@/components/ui';

import { CountStepper, RecordListInput, SelectInput } from '..';

it.each([
  ['Increase fish', '2', '3'],
  ['Increase fish', '5', '5'],
  ['Increase fish', '', '1'],
  ['Decrease fish', '1', '1'],
])('%s changes "%s" to "%s" in a stepper from 1 to 5', async (buttonName, value, expected) => {
  const onChange = jest.fn();
  await renderAsync(<CountStepper label="Fish" max={5} value={value} onChange={onChange} />);

  await pressButton(buttonName);

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('lists a record once if it is picked again', async () => {
  const onChange = jest.fn();
  await renderAsync(
    <RecordListInput
      label="Strains"
      addLabel="Add strain"
      value={['casper']}
      onChange={onChange}
      describeRecord={(id) => ({ title: id })}
      renderPicker={({ onPick }) => <ActionButton label="Pick" onPress={() => onPick('casper')} />}
    />,
  );
  await pressButton('Add strain');

  await pressButton('Pick');

  expect(onChange).toHaveBeenCalledWith(['casper']);
});

it.each([
  ['Owner', 'Clear owner'],
  ['IACUC 008', 'Clear IACUC 008'],
])('names the clear button of "%s" "%s"', async (label, expected) => {
  const choices = [{ value: 'first', label: 'First' }];

  await renderAsync(
    <SelectInput label={label} isOptional choices={choices} value="first" onChange={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
});
