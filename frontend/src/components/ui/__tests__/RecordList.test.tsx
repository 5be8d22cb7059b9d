import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

import { RecordList } from '..';

const ROW_HEIGHT = 50;
const VIEWPORT_HEIGHT = 2_000;
const ROWS = Array.from({ length: 200 }, (_value, index) => `Row ${index}`);

function RowList({ revealedIndex }) {
  return (
    <RecordList
      data={ROWS}
      separator="none"
      revealedIndex={revealedIndex}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

it('scrolls a newly revealed row to the middle', async () => {
  await renderAsync(<RowList />);

  await screen.rerenderAsync(<RowList revealedIndex={30} />);

  const y = 30 * ROW_HEIGHT - (VIEWPORT_HEIGHT - ROW_HEIGHT) / 2;
  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y })),
  );
});
