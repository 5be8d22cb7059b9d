import { pressButton } from '@tankside/dev/userActions';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../ErrorBoundary';

it('renders a failed subtree again after Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnreliableScreen() {
    if (shouldThrow) throw new Error('Simulated render failure');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <UnreliableScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
