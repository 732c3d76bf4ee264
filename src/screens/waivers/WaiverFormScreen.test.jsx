import { screen, waitFor } from '@testing-library/react-native';

import {
  createWaiver,
  createWaiverField,
  createWaiverSignature,
  NOW,
} from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { enterText, pressButton, pressCheckbox, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { drawSignature, mockSignatureFont } from '../../../test/signature';

const SIGN_ROUTE = 'POST /waivers/:id/sign';
const BASE64_PNG_PATTERN = /^iVBORw0KGgo/;

async function renderWaiverForm(waiver = createWaiver(), options) {
  const app = await renderApp({
    route: { name: 'WaiverForm', params: { waiverId: waiver.id } },
    routes: {
      'GET /waivers': { items: [waiver] },
      'GET /waivers/:id/signature': createWaiverSignature(),
      [SIGN_ROUTE]: createWaiverSignature(),
    },
    ...options,
  });
  await screen.findByText('Your signature');
  return app;
}

function enterContact() {
  return enterText('Emergency contact', 'Jo Park');
}

async function signForm() {
  await drawSignature();
  await pressButton('Submit');
}

describe('submitting', () => {
  it('sends an answer of every type with the drawn signature', async () => {
    const fields = [
      createWaiverField(),
      createWaiverField({ key: 'isInjured', label: 'Any injuries?', type: 'boolean' }),
      createWaiverField({
        key: 'level',
        label: 'Level',
        type: 'choice',
        options: ['Beginner', 'Expert'],
      }),
      createWaiverField({ key: 'birthDate', label: 'Date of birth', type: 'date' }),
      createWaiverField({ key: 'isAgreed', label: 'I agree', type: 'checkbox' }),
    ];
    const { server } = await renderWaiverForm(createWaiver({ fields }));

    await enterContact();
    await selectOption('No');
    await selectOption('Expert');
    await enterText('Date of birth', '31031990');
    await pressCheckbox('I agree');
    await signForm();

    await screen.findByText('Signed 14 Jan 2027, 09:00');
    expect(server.getRequests(SIGN_ROUTE)[0].body).toEqual({
      version: 1,
      answers: {
        contact: 'Jo Park',
        isInjured: false,
        level: 'Expert',
        birthDate: '1990-03-31',
        isAgreed: true,
      },
      signaturePng: expect.stringMatching(BASE64_PNG_PATTERN),
    });
  });

  it('sends a typed name as a PNG when a screen reader is on', async () => {
    mockSignatureFont();
    const { server } = await renderWaiverForm(createWaiver({ fields: [] }), {
      services: { screenReader: { isEnabled: async () => true } },
    });

    await enterText('Type your full name', 'Maya Okafor');
    await pressButton('Submit');

    await screen.findByText('Signed 14 Jan 2027, 09:00');
    expect(server.getRequests(SIGN_ROUTE)[0].body.signaturePng).toMatch(BASE64_PNG_PATTERN);
  });

  it('requires an answer to a required field', async () => {
    const { server } = await renderWaiverForm();

    await signForm();

    expect(await screen.findByText('Enter an answer')).toBeOnTheScreen();
    expect(server.getRequests(SIGN_ROUTE)).toEqual([]);
  });

  it('requires a signature again after Clear', async () => {
    await renderWaiverForm();
    await drawSignature();

    await pressButton('Clear');
    await pressButton('Submit');

    expect(await screen.findByText('Add your signature')).toBeOnTheScreen();
  });

  it('keeps the answers when the server rejects the signature', async () => {
    const { server } = await renderWaiverForm();
    server.setRoute(
      SIGN_ROUTE,
      createErrorResponse(400, 'invalid_request', { signaturePng: 'is blank' }),
    );

    await enterContact();
    await signForm();

    expect(await screen.findByText('We couldn’t save that signature')).toBeOnTheScreen();
    expect(screen.getByLabelText('Emergency contact')).toHaveDisplayValue('Jo Park');
  });

  it('is disabled offline', async () => {
    const { phone } = await renderWaiverForm();

    await phone.setIsConnected(false);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('stores no answer on the phone', async () => {
    const { phone, server } = await renderWaiverForm();
    server.setRoute('GET /waivers', { items: [createWaiver({ signedVersion: 1, signedAt: NOW })] });

    await enterContact();
    await signForm();

    await waitFor(async () => expect(await phone.getStoredText()).toContain('signedVersion'));
    expect(await phone.getStoredText()).not.toContain('Jo Park');
  });
});

describe('a new version', () => {
  it('is prefilled from the earlier signature', async () => {
    await renderWaiverForm(createWaiver({ version: 2, signedVersion: 1, signedAt: NOW }));

    expect(screen.getByLabelText('Emergency contact')).toHaveDisplayValue('Jo Park');
  });

  it('takes over the typed answers when it is published during editing', async () => {
    const { server } = await renderWaiverForm();
    server.setRoute(SIGN_ROUTE, createErrorResponse(409, 'waiver_version_outdated'));
    server.setRoute('GET /waivers', { items: [createWaiver({ version: 2, body: 'New terms.' })] });
    await enterContact();
    await signForm();

    await pressButton('Read the new version');

    expect(screen.getByText('New terms.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Emergency contact')).toHaveDisplayValue('Jo Park');
  });
});

describe('leaving', () => {
  it.each([
    ['an answer', enterContact],
    ['a signature', drawSignature],
  ])('asks before discarding %s', async (_description, editForm) => {
    await renderWaiverForm();
    await editForm();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('does not ask when nothing was entered', async () => {
    await renderWaiverForm();

    await pressButton('Back');

    expect(screen.queryByText('Your signature')).not.toBeOnTheScreen();
  });
});
