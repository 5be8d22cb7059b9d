import { renderApp } from '@tankside/dev/testing';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

it.each([
  ['tablet', true],
  ['smallTablet', false],
  ['portraitTablet', false],
  ['phone', true],
  ['landscapePhone', false],
])('at size %s, the visibility of the tab labels is %p', async (size, expected) => {
  await renderApp({ lab: new TestLab(), size });

  await screen.findByRole('tab', { name: 'Stocks' });

  expect(screen.queryByText('Stocks') !== null).toBe(expected);
});
