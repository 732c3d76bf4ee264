import { AccessibilityInfo } from 'react-native';

import { screenReader } from './screenReader';

it('reports a running screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  expect(await screenReader.isEnabled()).toBe(true);
});
