import { createCompanion, createSession, NOW } from '../../../test/factories';

import {
  estimatePaymentDueAt,
  getMaxPartySize,
  isPaysOwnAllowed,
  listSuggestedCompanions,
} from './partyRules';

describe('getMaxPartySize', () => {
  it('never exceeds the capacity', () => {
    expect(getMaxPartySize(createSession({ maxPartySize: 6, capacity: 4 }))).toBe(4);
  });
});

describe('isPaysOwnAllowed', () => {
  it.each([
    ['16:40:00', true],
    ['16:40:01', false],
  ])('at %s for a start at 18:00 is %s', (time, expected) => {
    expect(isPaysOwnAllowed(createSession(), Date.parse(`2027-01-14T${time}Z`))).toBe(expected);
  });
});

describe('estimatePaymentDueAt', () => {
  it('is 24 hours from now, in the business’s offset, for a distant session', () => {
    const session = createSession({ startsAt: '2027-01-20T18:00:00+09:00' });

    expect(estimatePaymentDueAt(session, Date.parse(NOW))).toBe('2027-01-15T18:00:00+09:00');
  });

  it('is an hour before the start when that is sooner', () => {
    expect(estimatePaymentDueAt(createSession(), Date.parse(NOW))).toBe('2027-01-14T17:00:00Z');
  });
});

describe('listSuggestedCompanions', () => {
  it('leaves out an email that is already in the party', () => {
    expect(
      listSuggestedCompanions([createCompanion()], [createCompanion({ name: 'Joanna' })]),
    ).toEqual([]);
  });

  it('tells guests without an email apart by name', () => {
    expect(listSuggestedCompanions([{ name: 'Kit' }, { name: 'Sam' }], [{ name: 'Kit' }])).toEqual([
      { name: 'Sam' },
    ]);
  });
});
