import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

/** Waits for the enabled control whose accessible name matches `name`, and presses it. */
async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressCheckbox(name) {
  return pressControl('checkbox', name);
}

export function pressSwitch(name) {
  return pressControl('switch', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Replaces the text of the field whose label matches `label`. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function waitForSheetToClose(title) {
  return waitFor(() =>
    expect(screen.queryByRole('heading', { name: title })).not.toBeOnTheScreen(),
  );
}

/** Dismisses the sheet with the screen reader's escape gesture. */
export async function dismissSheet(title) {
  await fireEventAsync(await screen.findByRole('heading', { name: title }), 'accessibilityEscape');
  await waitForSheetToClose(title);
}

/** Fills in the open new-card form and submits it. */
export async function submitNewCard(number) {
  await enterText('Card number', number);
  await enterText('Expiry date', '08/45');
  await enterText('Security code', '123');
  await pressButton('Use this card');
}
