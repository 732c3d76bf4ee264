import {
  createCancellationPreview,
  createMoney,
  createPack,
  createVoucher,
  createWallet,
} from '../../../test/factories';

import { describeDeletionRefunds, listWalletLosses } from './accountDeletion';

describe('describeDeletionRefunds', () => {
  it('reports a card payment after the cutoff as lost', () => {
    const cancellation = createCancellationPreview({ isRefundable: false });

    expect(describeDeletionRefunds(cancellation, 2)).toEqual([
      { isReturned: false, text: '£15.00 lost: too late for a refund' },
    ]);
  });

  it('reports a refund to the wallet as lost', () => {
    const items = [{ method: 'pack', creditCount: 1, entitlementName: '10-class pack' }];

    expect(describeDeletionRefunds(createCancellationPreview({ items }), 2)).toEqual([
      { isReturned: false, text: '1 credit lost with your 10-class pack' },
    ]);
  });
});

describe('listWalletLosses', () => {
  it('lists what is left of each entitlement and balance', () => {
    const wallet = createWallet({
      entitlements: [createPack(), createVoucher()],
      creditBalance: createMoney(400),
      pointsBalance: 340,
    });

    expect(listWalletLosses(wallet, 2)).toMatchObject([
      { title: '10-class pack', subtitle: '5 credits left' },
      { title: 'Gift voucher', subtitle: '£20.00 left' },
      { title: '£4.00 account credit' },
      { title: '340 points' },
    ]);
  });

  it('omits expired entitlements and zero balances', () => {
    const wallet = createWallet({ entitlements: [createPack({ status: 'expired' })] });

    expect(listWalletLosses(wallet, 2)).toEqual([]);
  });
});
