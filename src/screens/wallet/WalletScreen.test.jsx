import { screen } from '@testing-library/react-native';

import {
  createEntitlementUsage,
  createMembership,
  createPack,
  createPass,
  createVoucher,
  createWallet,
} from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { enterText, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openWalletTab(name, entitlements, routes) {
  const app = await renderApp({
    tab: 'Wallet',
    routes: { 'GET /wallet': createWallet({ entitlements }), ...routes },
  });
  await openTab(name);
  return app;
}

describe('Packs', () => {
  it('shows the remaining and total credits', async () => {
    await openWalletTab('Packs', [createPack()]);

    expect(await screen.findByText('5/10 left')).toBeOnTheScreen();
  });

  it('warns of credits that expire within a week', async () => {
    await openWalletTab('Packs', [createPack({ creditsLeft: 2, validTo: '2027-01-20T09:00:00Z' })]);

    expect(await screen.findByText('2 credits expire in 6 days')).toBeOnTheScreen();
  });

  it('sets a used-up pack apart', async () => {
    await openWalletTab('Packs', [createPack({ status: 'used_up', creditsLeft: 0 })]);

    expect(await screen.findByText('Used up and expired')).toBeOnTheScreen();
    expect(screen.getByText('Used up · 0/10 left')).toBeOnTheScreen();
  });

  it('opens the visits that used and returned credits', async () => {
    const items = [
      createEntitlementUsage({ id: 'usage-2', delta: 1 }),
      createEntitlementUsage({ delta: -1, balanceAfter: 4 }),
    ];
    await openWalletTab('Packs', [createPack()], {
      'GET /wallet/entitlements/:id/usages': { items },
    });

    await pressButton(/10-class pack/);

    expect(await screen.findByText('+1')).toBeOnTheScreen();
    expect(screen.getByText('−1')).toBeOnTheScreen();
  });

  it('offers a pack when there is none', async () => {
    await openWalletTab('Packs', [createPass()]);

    expect(await screen.findByText('No packs yet')).toBeOnTheScreen();
  });

  it('keeps the balance offline, with the time of the last update', async () => {
    const { phone } = await openWalletTab('Packs', [createPack()]);
    await screen.findByText('5/10 left');

    await phone.setIsConnected(false);

    expect(screen.getByText('5/10 left')).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  });
});

describe('Passes & memberships', () => {
  it('lists both types', async () => {
    await openWalletTab('Passes & memberships', [createPass(), createMembership()]);

    expect(await screen.findByText('Monthly pass')).toBeOnTheScreen();
    expect(screen.getByText('Studio membership')).toBeOnTheScreen();
  });

  it('says who a pass covers', async () => {
    await openWalletTab('Passes & memberships', [createPass({ coversCompanions: true })]);

    await pressButton(/Monthly pass/);

    expect(await screen.findByText('Covers your companions too')).toBeOnTheScreen();
  });
});

describe('Vouchers', () => {
  async function addVoucherCode(code) {
    await pressButton('Add a voucher code');
    await enterText('Voucher code', code);
    await pressButton('Add to wallet');
  }

  it('lists a voucher after its code is added', async () => {
    const { server } = await openWalletTab('Vouchers', [], {
      'POST /wallet/vouchers': createVoucher(),
    });
    await screen.findByText('No vouchers yet');
    server.setRoute('GET /wallet', createWallet({ entitlements: [createVoucher()] }));

    await addVoucherCode('gift 2027 abcd');

    expect(await screen.findByText('£20.00')).toBeOnTheScreen();
  });

  it.each([
    ['unknown', /don’t recognise that code/],
    ['expired', /has expired/],
    ['not_yet_valid', /isn’t valid yet/],
    ['spent', /already been spent/],
    ['owned_by_other_user', /someone else’s wallet/],
  ])('explains the reason %s beside the typed code', async (reason, expected) => {
    await openWalletTab('Vouchers', [], {
      'POST /wallet/vouchers': createErrorResponse(422, 'invalid_voucher', { reason }),
    });

    await addVoucherCode('GIFT1');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText('Voucher code')).toHaveDisplayValue('GIFT1');
  });

  it('shares the code of a voucher with no owner', async () => {
    const { services } = await openWalletTab('Vouchers', [createVoucher({ userId: undefined })]);

    await pressButton('Share as a gift');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('GIFT2027ABCD'),
    );
  });

  it('does not offer to share a voucher that the user owns', async () => {
    await openWalletTab('Vouchers', [createVoucher()]);

    await screen.findByText('£20.00');
    expect(screen.queryByRole('button', { name: 'Share as a gift' })).not.toBeOnTheScreen();
  });
});
