import { renderApp } from '@tankside/dev/testing';
import { chooseRadio, openSection, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';

const INPUT_HEIGHT = 48;
const INPUT_MARGIN = 28;
const { scrollTo } = ScrollView.prototype;

async function openStrainForm() {
  await renderApp({ lab: new TestLab() });
  await openSection('Strains');
  await pressButton('New strain');
  scrollTo.mockClear();
}

/** Sets the measurements of every input and every scroll view. */
function mockGeometry({ inputY, viewportHeight }) {
  View.prototype.measureInWindow.mockImplementation((callback) =>
    callback(0, inputY, 300, INPUT_HEIGHT),
  );
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    measureInWindow: (callback) => callback(0, 0, 390, viewportHeight),
  });
}

function showKeyboard(height: number) {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));
}

it('scrolls to an invalid field after a failed submission', async () => {
  await openStrainForm();
  mockGeometry({ inputY: 900, viewportHeight: 600 });

  await pressButton('Create strain');

  expect(scrollTo).toHaveBeenCalledWith({ y: 900 + INPUT_HEIGHT + INPUT_MARGIN - 600 });
});

it('scrolls to the focused field when the keyboard shortens the form', async () => {
  await openStrainForm();
  mockGeometry({ inputY: 500, viewportHeight: 600 });
  fireEvent(screen.getByLabelText('Genotype'), 'focus');

  mockGeometry({ inputY: 500, viewportHeight: 300 });
  fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'layout');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 500 + INPUT_HEIGHT + INPUT_MARGIN - 300 });
});

it('scrolls to the focused field of the sign-in form', async () => {
  await renderApp();
  await chooseRadio('Connect to lab server');
  mockGeometry({ inputY: 640, viewportHeight: 460 });

  fireEvent(screen.getByLabelText('Password'), 'focus');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 640 + INPUT_HEIGHT + INPUT_MARGIN - 460 });
});

it('keeps the footer above a keyboard that leaves space for it', async () => {
  await openStrainForm();

  showKeyboard(336);

  expect(screen.getByRole('button', { name: 'Create strain' })).toBeVisible();
});

it('hides the footer while the keyboard leaves space only for a field', async () => {
  await openStrainForm();

  showKeyboard(650);

  expect(screen.queryByRole('button', { name: 'Create strain' })).toBeNull();
});
