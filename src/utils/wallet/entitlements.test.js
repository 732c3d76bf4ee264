import { createPack, NOW } from '../../../test/factories';

import { formatCoveredCategories, formatValidity, isPackExpiringSoon } from './entitlements';

describe('formatValidity', () => {
  it.each([
    [{}, 'No expiry'],
    [{ validTo: '2027-03-01T00:00:00+09:00' }, 'Expires 28 Feb 2027'],
    [{ validTo: '2027-03-01T07:00:00+09:00' }, 'Expires 1 Mar 2027'],
    [{ status: 'not_yet_valid', validFrom: '2027-02-01T00:00:00Z' }, 'Starts 1 Feb 2027'],
    [{ status: 'expired', validTo: '2027-01-01T00:00:00Z' }, 'Expired 31 Dec 2026'],
  ])('formats %j as %s', (pack, expected) => {
    expect(formatValidity(createPack(pack))).toBe(expected);
  });
});

describe('formatCoveredCategories', () => {
  it.each([
    [[], 'Any booking'],
    [['class', 'event'], 'Classes, events'],
  ])('formats %j as %s', (categories, expected) => {
    expect(formatCoveredCategories({ categories })).toBe(expected);
  });
});

describe('isPackExpiringSoon', () => {
  it.each([
    ['2027-01-21T09:00:01Z', false],
    ['2027-01-21T09:00:00Z', true],
    ['2027-01-14T09:00:01Z', true],
    ['2027-01-14T09:00:00Z', false],
  ])('for validTo %s is %s on 14 January at 09:00', (validTo, expected) => {
    expect(isPackExpiringSoon(createPack({ validTo }), NOW)).toBe(expected);
  });
});
