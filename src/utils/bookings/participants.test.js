import { createParticipant, NOW } from '../../../test/factories';

import { describeCancelledCompanions, describeParty, formatParticipantNames } from './participants';

const caller = createParticipant();
const createOtherParticipant = (name, overrides) =>
  createParticipant({ id: name, name, isCaller: false, ...overrides });

describe('formatParticipantNames', () => {
  it('names the caller first', () => {
    expect(
      formatParticipantNames([
        createOtherParticipant('Sam Lee'),
        caller,
        createOtherParticipant('Jo Park'),
      ]),
    ).toBe('You, Sam and Jo');
  });

  it('counts the remainder of a large party', () => {
    const others = ['Sam', 'Jo', 'Ana', 'Kit'].map((name) => createOtherParticipant(name));

    expect(formatParticipantNames([caller, ...others])).toBe('You, Sam and 3 others');
  });

  it('has a fallback for an erased name', () => {
    expect(formatParticipantNames([caller, createOtherParticipant('')])).toBe('You and Guest');
  });
});

describe('describeParty', () => {
  it('addresses the caller when only their payment is awaited', () => {
    const paymentDueAt = '2027-01-14T17:00:00+00:00';
    const unpaidCaller = createParticipant({ paymentStatus: 'awaiting', paymentDueAt });

    const { subtitle } = describeParty(
      [createOtherParticipant('Sam'), unpaidCaller],
      Date.parse(NOW),
    );

    expect(subtitle).toMatch(/^Pay by 17:00.* today$/);
  });

  it('leaves an expired companion out of the title', () => {
    const actual = describeParty(
      [caller, createOtherParticipant('Jo Park', { paymentStatus: 'expired' })],
      NOW,
    );

    expect(actual).toMatchObject({ title: 'Just you', subtitle: 'Jo didn’t pay in time' });
  });
});

describe('describeCancelledCompanions', () => {
  it('warns that a self-paying companion loses their payment after the cutoff', () => {
    const actual = describeCancelledCompanions(
      [createOtherParticipant('Sam Lee'), createOtherParticipant('Jo Park', { paysOwn: true })],
      false,
    );

    expect(actual).toBe('Sam and Jo lose their places too. Jo won’t get back what they paid.');
  });
});
