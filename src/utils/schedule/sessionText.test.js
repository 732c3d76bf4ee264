import { createMoney, createSession, createSessionViewer, NOW } from '../../../test/factories';
import { formatCompactMoney } from '../money';

import {
  describeCancellationTerms,
  describePriceBasis,
  describeResource,
  describeSessionPrice,
} from './sessionText';

describe('describeSessionPrice', () => {
  it.each([
    [{ value: '£15' }, {}],
    [
      { value: '£10', originalValue: '£15' },
      { price: createMoney(1000), isMemberRate: true },
    ],
    [
      { value: 'Free', originalValue: '£15' },
      { price: createMoney(0), isMemberRate: true },
    ],
    [{ value: 'Included', color: 'onSuccessContainer' }, { coverageName: '10-class pack' }],
  ])('returns %j', (expected, viewer) => {
    const session = createSession({ viewer: createSessionViewer(viewer) });

    expect(describeSessionPrice(session, (money) => formatCompactMoney(money, 2))).toEqual(
      expected,
    );
  });
});

describe('describePriceBasis', () => {
  it('does not present one line’s price as a party’s total', () => {
    const session = createSession({ viewer: createSessionViewer({ isMemberRate: true }) });

    expect(describePriceBasis(session, 3)).toBe('For your place');
  });

  it('prices a private court whole for any party', () => {
    expect(
      describePriceBasis(createSession({ category: 'court', pricingUnit: 'booking' }), 3),
    ).toBe('Whole court');
  });
});

describe('describeResource', () => {
  it('leads with the name of a court', () => {
    const session = createSession({
      category: 'court',
      title: 'Indoor padel',
      resourceName: 'Court 1',
    });

    expect(describeResource(session)).toEqual({
      title: 'Court 1',
      subtitle: 'Indoor padel · 60 min · up to 4 players',
    });
  });

  it('leads with the title of a treatment', () => {
    const session = createSession({
      category: 'treatment',
      title: 'Facial',
      resourceName: 'Room 2',
      maxPartySize: 1,
    });

    expect(describeResource(session)).toEqual({ title: 'Facial', subtitle: 'Room 2 · 60 min' });
  });
});

describe('describeCancellationTerms', () => {
  it('names the cutoff in the business’s offset', () => {
    const session = createSession({ startsAt: '2027-01-20T18:00:00+09:00', cancelCutoffHours: 12 });

    expect(describeCancellationTerms(session, Date.parse(NOW)).subtitle).toMatch(
      /^Until Wed 20 Jan, 06:00.*, 12 hours before$/,
    );
  });

  it('warns from the instant of the cutoff', () => {
    expect(
      describeCancellationTerms(createSession(), Date.parse('2027-01-14T16:00:00Z')).title,
    ).toBe('No refund if you cancel');
  });

  it('allows cancelling until the start when the cutoff is 0 hours', () => {
    expect(
      describeCancellationTerms(createSession({ cancelCutoffHours: 0 }), Date.parse(NOW)).subtitle,
    ).toBe('Until it starts');
  });
});
