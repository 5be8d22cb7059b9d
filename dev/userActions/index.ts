import { fireEventAsync, screen } from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressButton(name: Name): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function pressLink(name: Name): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('link', { name }));
}

export async function pressTab(name: Name): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

export async function toggleCheckbox(name: Name): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('checkbox', { name }));
}

export async function chooseRadio(name: Name): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: Name, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function fillSearch(query: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByRole('searchbox'), query);
}

/** Opens the picker input labelled `label`, whatever its value is. */
export async function openPicker(label: string): Promise<void> {
  await pressButton(new RegExp(`^${label.replace(/[()]/g, '\\$&')}:`));
}

/** Picks `2026-06-08` or `2026-06-08T14:30` in the date input labelled `label`. */
export async function pickDate(label: string, isoDate: string): Promise<void> {
  await openPicker(label);
  await fillField('Picker date', isoDate);
  await pressButton('Confirm date');
}

/** Opens a section by its sidebar label, on a tablet or a phone. The navigation bar must be visible. */
export async function openSection(label: string): Promise<void> {
  await screen.findByRole('tab', { name: 'Facility' });
  const moreTab = screen.queryByRole('tab', { name: 'More' });
  const tab = screen.queryByRole('tab', {
    name: moreTab && label === 'Water quality' ? 'Water' : label,
  });
  if (tab) {
    await fireEventAsync.press(tab);
    return;
  }
  if (moreTab) await fireEventAsync.press(moreTab);
  await pressButton(label);
}

/** Opens Tank Detail through the Scan screen's manual field. */
export async function openTank(labelCode: string | null): Promise<void> {
  await openSection('Scan');
  await fillField('Tank ID', labelCode ?? '');
  await pressButton('Open tank');
}

/** Presses a sign button of the daily round, after the clock has passed its double-tap interval. */
export async function signCurrentRack(buttonName: Name = 'Nothing found'): Promise<void> {
  jest.setSystemTime(Date.now() + 1_000);
  await pressButton(buttonName);
}

/** Opens Stock Detail from the list of live stocks. */
export async function openStock(code: string): Promise<void> {
  await openSection('Stocks');
  await pressButton(new RegExp(`^${code}`));
}
