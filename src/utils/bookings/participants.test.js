import { createParticipant, NOW } from '../../../test/factories';

import { describeCancelledCompanions, describeParty, formatParticipantNames } from './participants';

const caller = createParticipant();
const createOther = (name, overrides) =>
  createParticipant({ id: name, name, isCaller: false, ...overrides });

describe('formatParticipantNames', () => {
  it('names the caller first', () => {
    expect(formatParticipantNames([createOther('Sam Lee'), caller, createOther('Jo Park')])).toBe(
      'You, Sam and Jo',
    );
  });

  it('counts the remainder of a large party', () => {
    const others = ['Sam', 'Jo', 'Ana', 'Kit'].map((name) => createOther(name));

    expect(formatParticipantNames([caller, ...others])).toBe('You, Sam and 3 others');
  });

  it('has a fallback for an erased name', () => {
    expect(formatParticipantNames([caller, createOther('')])).toBe('You and Guest');
  });
});

describe('describeParty', () => {
  it('leaves an expired companion out of the title', () => {
    const actual = describeParty(
      [caller, createOther('Jo Park', { paymentStatus: 'expired' })],
      NOW,
    );

    expect(actual).toMatchObject({ title: 'Just you', subtitle: 'Jo didn’t pay in time' });
  });
});

describe('describeCancelledCompanions', () => {
  it('warns that a self-paying companion loses their payment after the cutoff', () => {
    const actual = describeCancelledCompanions(
      [createOther('Sam Lee'), createOther('Jo Park', { paysOwn: true })],
      false,
    );

    expect(actual).toBe('Sam and Jo lose their places too. Jo won’t get back what they paid.');
  });
});
