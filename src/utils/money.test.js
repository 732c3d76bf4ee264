import { formatCompactMoney, formatMoney, formatSignedMoney } from './money';

describe('formatMoney', () => {
  it.each([
    ['GBP', 2, '£10.50'],
    ['JPY', 0, '¥1,050'],
    ['KWD', 3, 'KWD\u00a01.050'],
    ['HUF', 2, 'HUF\u00a010.50'],
  ])('scales 1050 %s by its %i minor-unit digits', (currency, currencyDigits, expected) => {
    expect(formatMoney({ amount: 1050, currency }, currencyDigits)).toBe(expected);
  });
});

describe('formatCompactMoney', () => {
  it('omits the fraction of a whole amount', () => {
    expect(formatCompactMoney({ amount: 800, currency: 'GBP' }, 2)).toBe('£8');
  });

  it('keeps every digit of a fractional amount', () => {
    expect(formatCompactMoney({ amount: 850, currency: 'GBP' }, 2)).toBe('£8.50');
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [900, '+£9.00'],
    [-2000, '−£20.00'],
    [0, '£0.00'],
  ])('formats %i as %s', (amount, expected) => {
    expect(formatSignedMoney({ amount, currency: 'GBP' }, 2)).toBe(expected);
  });
});
