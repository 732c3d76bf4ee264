import { captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRequests, makeServerUnreachable, stallRequests } from '../support/network';
import { openApp } from '../support/steps/app';
import { enterAuthCode, submitEmail } from '../support/steps/auth';

test('sign in', async ({ page }) => {
  await openApp(page);
  await captureState(page, 'sign-in', 'Send code');

  await submitEmail(page, 'alex@example');
  await captureState(page, 'sign-in-invalid', 'Enter an email like');

  await makeServerUnreachable(page);
  await submitEmail(page, 'alex@example.com');
  await captureState(page, 'sign-in-unreachable', 'Can’t reach Passfold');
});

test('code', async ({ page, backend }) => {
  await openApp(page);
  await submitEmail(page, backend.createEmail('alex'));
  await enterAuthCode(page, '481');
  await captureState(page, 'code', 'Check your email');

  const resumeRequests = await stallRequests(page, 'POST /auth/verify');
  await enterAuthCode(page, '481902');
  await captureState(page, 'code-submitting', 'Signing in');

  await resumeRequests();
  await captureState(page, 'code-wrong', 'Code didn’t work');

  await failRequests(page, 'POST /auth/verify', { status: 429, code: 'rate_limited' });
  await enterAuthCode(page, '481903');
  await captureState(page, 'code-locked', 'Too many attempts');
});
