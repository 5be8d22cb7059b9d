import { fireEvent, render, screen } from '@testing-library/react-native';

import { ExpoPdfViewer } from '../ExpoPdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<ExpoPdfViewer uri="file:///protocol.pdf" {...handlers} />);
  return handlers;
}

it('opens the URI', () => {
  renderViewer();

  expect(screen.root).toHaveProp('source', { uri: 'file:///protocol.pdf' });
});

it('reports the first page when the document has loaded', () => {
  const { onPageChange } = renderViewer();

  fireEvent(screen.root, 'loadComplete', 12, '/protocol.pdf');

  expect(onPageChange).toHaveBeenCalledWith(1, 12);
});

it('reports a change of page', () => {
  const { onPageChange } = renderViewer();

  fireEvent(screen.root, 'pageChanged', 3, 12);

  expect(onPageChange).toHaveBeenCalledWith(3, 12);
});

it('reports a document that cannot be opened', () => {
  const { onError } = renderViewer();

  screen.root.props.onError(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledTimes(1);
});
