import {
  cardFormSchema,
  findNextFieldName,
  formatCardNumber,
  formatExpiryDate,
  formatSecurityCode,
} from './cardForm';

const VALID_VALUES = { number: '4242 4242 4242 4242', expiry: '08/45', cvc: '123', saveCard: true };

function getFirstIssue(values) {
  const { path, message } = cardFormSchema.safeParse({ ...VALID_VALUES, ...values }).error
    .issues[0];
  return { field: path[0], message };
}

describe('formatCardNumber', () => {
  it.each([
    ['42424', '4242  4'],
    ['4242 ', '4242'],
    [' 4242-4242-4242-4242 ', '4242  4242  4242  4242'],
    ['378282246310005', '3782  822463  10005'],
    ['55555555555544449', '5555  5555  5555  4444'],
    ['', ''],
  ])('formats "%s" as "%s"', (text, expected) => {
    expect(formatCardNumber(text)).toBe(expected);
  });
});

describe('formatExpiryDate', () => {
  it.each([
    ['1', '1'],
    ['1/', '01'],
    ['8', '08'],
    ['08/', '08'],
    ['1229', '12/29'],
    ['8/29', '08/29'],
    ['08/202', '08/202'],
    ['08 / 2029', '08/29'],
    ['08/291', '08/29'],
  ])('formats "%s" as "%s"', (text, expected) => {
    expect(formatExpiryDate(text)).toBe(expected);
  });
});

describe('formatSecurityCode', () => {
  it('keeps at most four digits', () => {
    expect(formatSecurityCode('1a2 345')).toBe('1234');
  });
});

describe('cardFormSchema', () => {
  it('parses formatted text to the gateway’s fields', () => {
    expect(cardFormSchema.parse(VALID_VALUES)).toEqual({
      number: '4242424242424242',
      expMonth: 8,
      expYear: 2045,
      cvc: '123',
      saveCard: true,
    });
  });

  it('rejects a number with a mistyped digit', () => {
    const actual = getFirstIssue({ number: '4242 4242 4242 4241' });

    expect(actual).toEqual({ field: 'number', message: 'Check the card number' });
  });

  it('rejects a month above 12', () => {
    const actual = getFirstIssue({ expiry: '13/45' });

    expect(actual).toEqual({ field: 'expiry', message: 'Enter it as MM/YY' });
  });

  it('rejects an expiry date in the past', () => {
    const actual = getFirstIssue({ expiry: '08/21' });

    expect(actual).toEqual({ field: 'expiry', message: 'This card has expired' });
  });

  it('requires four security code digits for Amex', () => {
    const actual = getFirstIssue({ number: '3782 822463 10005', cvc: '123' });

    expect(actual).toEqual({ field: 'cvc', message: 'Check the code' });
  });
});

describe('findNextFieldName', () => {
  it.each([
    [undefined, { number: '4242 4242', expiry: '' }],
    ['expiry', { expiry: '' }],
    [undefined, { expiry: '08/4', cvc: '' }],
    ['cvc', { cvc: '' }],
  ])('returns %p for %j', (expected, values) => {
    expect(findNextFieldName({ ...VALID_VALUES, ...values })).toBe(expected);
  });
});
