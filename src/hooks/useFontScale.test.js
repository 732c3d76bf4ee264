import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useFontScale } from './useFontScale';

it.each([
  [1.3, 1.3],
  [3.571, 2],
])('turns a system font scale of %d into %d', (fontScale, expectedScale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  const { result } = renderHook(useFontScale);

  expect(result.current).toBe(expectedScale);
});
