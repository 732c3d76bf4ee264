import { formatCardExpiry, formatCardLabel } from './cards';

describe('formatCardLabel', () => {
  it('names the brand and the last four digits on one line', () => {
    expect(formatCardLabel({ brand: 'visa', last4: '4242' })).toBe('Visa\u00A0····\u00A04242');
  });

  it('hides the identifier of an unknown brand', () => {
    expect(formatCardLabel({ brand: 'other_brand', last4: '0005' })).toMatch(/^Card\s/);
  });
});

describe('formatCardExpiry', () => {
  it('pads the month and shortens the year', () => {
    expect(formatCardExpiry({ expMonth: 8, expYear: 2029 })).toBe('Expires 08/29');
  });

  it('uses the past tense for an expired card', () => {
    expect(formatCardExpiry({ expMonth: 8, expYear: 2025, isExpired: true })).toBe('Expired 08/25');
  });
});
