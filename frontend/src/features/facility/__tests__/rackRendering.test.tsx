import { renderApp } from '@tankside/dev/testing';
import { pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

/** A cell that renders again gives its host element a new props object. */
function listCellProps() {
  return screen
    .getAllByRole('button', { name: /^(Tank|Empty slot) [A-C]\d/ })
    .map((cell) => cell.props);
}

it('renders only the cell of the tank again when a death is logged', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addStockedTank({ count: 10 });
  lab.addStockedTank({ count: 10 });
  lab.addTank();
  await renderApp({ lab, size: 'tablet' });
  await pressButton('Tank A1, AB, 10 fish');
  const previousProps = listCellProps();

  await pressButton('Log death');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Tank A1, AB, 9 fish' });

  const renderedProps = listCellProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map((props) => props.accessibilityLabel)).toEqual(['Tank A1, AB, 9 fish']);
});
