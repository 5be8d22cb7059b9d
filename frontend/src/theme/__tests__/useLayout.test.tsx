import { renderHookAsync } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useLayout } from '..';

it.each([
  [390, 844, 1, false],
  [390, 844, 1.3, true],
  [844, 390, 1.3, false],
  [800, 1280, 1.3, false],
])(
  'at %i × %i and a font scale of %d, isLargeTextPhone is %s',
  async (width, height, fontScale, expected) => {
    const metrics = { width, height, fontScale, scale: 2 };
    Dimensions.set({ window: metrics, screen: metrics });

    const { result } = await renderHookAsync(useLayout);

    expect(result.current.isLargeTextPhone).toBe(expected);
  },
);
