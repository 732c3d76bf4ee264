import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { registerOpenSheet, useSheetStore } from '../stores/sheetStore';

import { SheetUnderlay } from './SheetUnderlay';

function renderUnderlay() {
  render(
    <SheetUnderlay>
      <Text>Settings</Text>
    </SheetUnderlay>,
  );
}

beforeEach(() => useSheetStore.setState(useSheetStore.getInitialState()));

it('hides the screens from TalkBack while any sheet is open', () => {
  const unregisterFirstSheet = registerOpenSheet();
  registerOpenSheet();
  renderUnderlay();

  act(unregisterFirstSheet);

  expect(screen.queryByText('Settings')).not.toBeOnTheScreen();
});

it('exposes the screens once the last sheet has closed', () => {
  const unregisterSheet = registerOpenSheet();
  renderUnderlay();

  act(unregisterSheet);

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});
