import { createOrderLine, createPack, createSessionSummary } from '../../../test/factories';

import { describeLinePrice, describeSkippedEntitlement, listCoverageUsages } from './coverage';

const PACK_COVERAGE = { type: 'pack', name: '10-class pack', creditsLeft: 4 };
const PASS_COVERAGE = { type: 'pass', name: 'Monthly pass' };

describe('describeLinePrice', () => {
  it.each([
    ['10-class pack · 4 left after this', { coverage: PACK_COVERAGE, isMemberRate: true }],
    ['10-class pack · your last credit', { coverage: { ...PACK_COVERAGE, creditsLeft: 0 } }],
    ['Monthly pass · included', { coverage: PASS_COVERAGE }],
    ['Back to you when they pay', { isAdvance: true }],
    ['Standard rate', {}],
  ])('returns %p', (expected, overrides) => {
    expect(describeLinePrice(createOrderLine(overrides), createSessionSummary())).toBe(expected);
  });
});

describe('describeSkippedEntitlement', () => {
  const entitlement = createPack({ name: 'Pack', status: 'expired', categories: ['court'] });

  it.each([
    ['wrong_category', 'Pack only covers courts.'],
    ['not_yet_valid', 'Pack doesn’t start until 1 Jan 2027.'],
    ['expired', 'Pack has expired.'],
    ['used_up', 'Pack has no more credits.'],
    ['holder_only', 'Pack only covers your own place.'],
  ])('explains %s', (reason, expected) => {
    expect(describeSkippedEntitlement({ entitlement, reason })).toBe(expected);
  });
});

describe('listCoverageUsages', () => {
  it('adds up the credits of one pack', () => {
    const line = createOrderLine({ coveredBy: 'pack-1', coverage: PACK_COVERAGE });

    expect(listCoverageUsages([line, line, createOrderLine()])).toEqual([
      { id: 'pack-1', name: '10-class pack', value: '2 credits' },
    ]);
  });

  it('counts no credits for a pass', () => {
    const line = createOrderLine({ coveredBy: 'pass-1', coverage: PASS_COVERAGE });

    expect(listCoverageUsages([line])).toMatchObject([{ value: 'Included' }]);
  });
});
