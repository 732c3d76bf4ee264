import { formatScheduleDate, getSessionDate } from '../../../src/utils/schedule/scheduleDates';

import { openTab, signIn } from './app';

export async function openSchedule(page, customer) {
  await signIn(page, customer);
  await openTab(page, 'Schedule');
}

async function selectSessionDate(page, session) {
  const dayName = formatScheduleDate(getSessionDate(session), 'EEEE d MMMM');
  await page.getByRole('radio', { name: dayName }).click();
}

export function getSessionRow(page, session) {
  return page.getByRole('button', { name: /^\d\d:\d\d \d/ }).filter({ hasText: session.title });
}

/** Signs `customer` in and opens Session detail from the Schedule. */
export async function openSessionDetail(page, customer, session) {
  await openSchedule(page, customer);
  await selectSessionDate(page, session);
  await getSessionRow(page, session).click();
}

/** Fills in and submits the open companion form. */
export async function submitCompanion(page, { name, email = '', paysOwn = false }) {
  await page.getByLabel('Their name').fill(name);
  await page.getByLabel('Their email').fill(email);
  await page.getByRole('radio', { name: paysOwn ? 'They pay' : 'I’ll pay' }).click();
  await page.getByRole('button', { name: 'Add to booking' }).click();
}
