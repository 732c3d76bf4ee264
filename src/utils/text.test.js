import { formatOrdinal, getFirstName, getInitials, joinDetails, pluralize } from './text';

describe('pluralize', () => {
  it.each([
    [0, '0 credits'],
    [1, '1 credit'],
    [2, '2 credits'],
  ])('formats %i as "%s"', (count, expected) => {
    expect(pluralize(count, 'credit')).toBe(expected);
  });

  it('uses an irregular plural', () => {
    expect(pluralize(3, 'person', 'people')).toBe('3 people');
  });
});

describe('formatOrdinal', () => {
  it.each([
    [1, '1st'],
    [2, '2nd'],
    [4, '4th'],
    [12, '12th'],
    [23, '23rd'],
    [111, '111th'],
  ])('formats %i as %s', (number, expected) => {
    expect(formatOrdinal(number)).toBe(expected);
  });
});

describe('getInitials', () => {
  it.each([
    [' alex de  reid ', 'AR'],
    ['Élodie', 'É'],
    ['𠮷田', '𠮷'],
    ['', ''],
  ])('reduces "%s" to "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('getFirstName', () => {
  it('ignores leading spaces', () => {
    expect(getFirstName('  Jo Lindqvist')).toBe('Jo');
  });
});

describe('joinDetails', () => {
  it('leaves out empty parts', () => {
    expect(joinDetails('18:30', undefined, '', 'Noor')).toBe('18:30 · Noor');
  });
});
