import { formatFullDate } from '../dateTime';
import { joinDetails, pluralize } from '../text';
import { formatCoveredCategories } from '../wallet/entitlements';

const LIST_PRICE_LABELS = { participant: 'Standard rate', booking: 'Share of the hire' };

function describeCoverage({ type, name, creditsLeft }) {
  if (type !== 'pack') {
    return joinDetails(name, 'included');
  }
  return joinDetails(name, creditsLeft ? `${creditsLeft} left after this` : 'your last credit');
}

/** Says why a quote's line costs what it does. A product has no `session`, and needs no reason. */
export function describeLinePrice({ coverage, isAdvance, isMemberRate }, session) {
  if (isAdvance) {
    return joinDetails(coverage?.name, 'Back to you when they pay');
  }
  if (coverage) {
    return describeCoverage(coverage);
  }
  return isMemberRate ? 'Member rate' : LIST_PRICE_LABELS[session?.pricingUnit];
}

/** Says in one sentence why a pack or pass did not cover a line. */
export function describeSkippedEntitlement({ entitlement, reason }) {
  const { name, status, validFrom } = entitlement;
  switch (reason) {
    case 'wrong_category':
      return `${name} only covers ${formatCoveredCategories(entitlement).toLowerCase()}.`;
    case 'not_yet_valid':
      return `${name} doesn’t start until ${formatFullDate(validFrom)}.`;
    case 'expired':
      return status === 'expired' ? `${name} has expired.` : `${name} expires before this starts.`;
    case 'used_up':
      return `${name} has no more credits.`;
    default:
      return `${name} only covers your own place.`;
  }
}

/** Lists each pack or pass that covers `lines` once, with "2 credits" or "Included" as its `value`. */
export function listCoverageUsages(lines) {
  const coveredLines = lines.filter(({ coverage }) => coverage);
  const entitlementIds = new Set(coveredLines.map(({ coveredBy }) => coveredBy));

  return Array.from(entitlementIds, (id) => {
    const entitlementLines = coveredLines.filter(({ coveredBy }) => coveredBy === id);
    const { type, name } = entitlementLines[0].coverage;
    return {
      id,
      name,
      value: type === 'pack' ? pluralize(entitlementLines.length, 'credit') : 'Included',
    };
  });
}
