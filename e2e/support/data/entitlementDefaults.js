/** Returns the fields that an entitlement or a product of `type` requires. */
export function getEntitlementDefaults(business, type = 'pack') {
  const defaultsByType = {
    pack: { name: '10-class pack', creditsTotal: 10, coversCompanions: false },
    pass: { name: 'Monthly pass', coversCompanions: false },
    membership: { name: 'Studio membership', coversCompanions: false },
    voucher: { name: 'Gift voucher', valueLeft: business.createMoney(2000) },
  };
  return { type, ...defaultsByType[type] };
}
