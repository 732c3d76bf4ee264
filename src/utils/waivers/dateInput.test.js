import { convertDateInputToIso, insertDateSeparators } from './dateInput';

describe('insertDateSeparators', () => {
  it.each([
    ['31', '31'],
    ['310', '31/0'],
    ['31/031', '31/03/1'],
    ['31031990', '31/03/1990'],
    ['1.3.1990', '1.3.1990'],
  ])('turns %s into %s', (text, expected) => {
    expect(insertDateSeparators(text)).toBe(expected);
  });
});

describe('convertDateInputToIso', () => {
  it.each(['01/03/1990', '1/3/1990', ' 1.3.1990 ', '01 - 03 - 1990'])('accepts "%s"', (text) => {
    expect(convertDateInputToIso(text)).toBe('1990-03-01');
  });

  it.each(['29/02/2027', '03/31/1990', '01/03/90', 'March'])('rejects "%s"', (text) => {
    expect(convertDateInputToIso(text)).toBeNull();
  });
});
