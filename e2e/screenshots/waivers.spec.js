import { captureScreen, captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openTab, signIn } from '../support/steps/app';
import { openBookingDetail } from '../support/steps/bookings';
import { drawSignature } from '../support/steps/waivers';

const HEALTH_WAIVER = {
  title: 'Health form',
  body: 'Exercise carries some risk. Tell your instructor about injuries, and stop if you feel unwell.',
  fields: [
    {
      key: 'isInjured',
      label: 'Any injuries we should know about?',
      type: 'boolean',
      required: true,
    },
    { key: 'injuries', label: 'Tell us more', type: 'text', required: false },
    { key: 'birthDate', label: 'Date of birth', type: 'date', required: true },
    {
      key: 'frequency',
      label: 'How often do you exercise?',
      type: 'choice',
      required: true,
      options: ['Rarely', 'Once or twice a week', 'Most days'],
    },
    {
      key: 'isConfirmed',
      label: 'I have read this and my answers are true.',
      type: 'checkbox',
      required: true,
    },
  ],
};

async function openWaivers(page, customer) {
  await signIn(page, customer);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Forms' }).click();
}

test('no waivers', async ({ page, customer }) => {
  await openWaivers(page, customer);
  await captureState(page, 'waivers-empty', 'Nothing to sign');
});

test('the prompt that blocks check-in', async ({ page, backend, business, customer }) => {
  const { id } = await business.createWaiver();
  const session = await business.createSession({ waiverIds: [id] });
  await customer.book(session);
  await backend.advanceToCheckinWindow(session);
  await openBookingDetail(page, customer, session);
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'waiver-prompt');

  await page.getByRole('button', { name: 'Sign form' }).click();
  await page.getByLabel('Emergency contact').fill('Jo Park, 07700 900123');
  await page.getByRole('button', { name: 'Type your name instead' }).click();
  await page.getByLabel('Type your full name').fill('Maya Okafor');
  await captureScreen(page, 'waiver-typed-signature');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'waiver-discard');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByRole('button', { name: /Health declaration.*Signed/ }).click();
  await captureState(page, 'waiver-signed-typed', 'Your signature');
});

test('signing a waiver, and its next versions', async ({ page, business, customer }) => {
  const { id } = await business.createWaiver(HEALTH_WAIVER);
  await business.createWaiver({
    title: 'Photography and filming consent for workshops and open days',
  });
  await openWaivers(page, customer);
  await page.getByRole('button', { name: 'Health form' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await captureState(page, 'waiver-errors', 'Choose Yes or No');

  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByLabel('Tell us more').fill('Left knee, mostly healed');
  await page.getByLabel('Date of birth').pressSequentially('31031990');
  await page.getByRole('radio', { name: 'Most days' }).click();
  await page.getByRole('checkbox').click();
  await drawSignature(page);
  await captureScreen(page, 'waiver-drawn-signature');

  await page.getByRole('button', { name: 'Submit' }).click();
  await captureState(page, 'waiver-signed', '31 Mar 1990');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('heading', { name: 'Signed' }).waitFor();
  await captureScreen(page, 'waivers-list');

  await business.staff.put(`/staff/waivers/${id}`, HEALTH_WAIVER);
  await page.getByRole('button', { name: 'Updated since you signed' }).click();
  await captureState(page, 'waiver-prefilled', 'This form has changed');

  await business.staff.put(`/staff/waivers/${id}`, HEALTH_WAIVER);
  await page.getByRole('button', { name: 'Read the new version' }).waitFor();
  await captureScreen(page, 'waiver-outdated');
});
