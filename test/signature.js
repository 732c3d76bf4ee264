import { Skia } from '@shopify/react-native-skia';
import { act } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { readFileSync } from 'node:fs';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const FONT_PATH =
  require.resolve('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');

/** Makes the font of a typed signature load from disk, because Jest has no asset server. */
export function mockSignatureFont() {
  jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: FONT_PATH }]);
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async (path) => Skia.Data.fromBytes(readFileSync(path)));
}

/** Draws one stroke on the signature pad. */
export function drawSignature() {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pan'), [
      { x: 20, y: 80, translationX: 0, translationY: 0 },
      { x: 90, y: 30, translationX: 70, translationY: -50 },
      { x: 160, y: 90, translationX: 140, translationY: 10 },
    ]),
  );
}
