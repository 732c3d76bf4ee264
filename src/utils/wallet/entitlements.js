import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { getCategoryPluralLabel } from '../categories';
import { formatFullDate, toZonedDate } from '../dateTime';
import { formatTimeUntil } from '../duration';
import { pluralize } from '../text';

const EXPIRY_NOTICE_HOURS = 7 * 24;

const DESCRIPTIONS_BY_TYPE = {
  pack: { label: 'Pack', pluralLabel: 'Packs', icon: 'cards-outline' },
  pass: { label: 'Pass', pluralLabel: 'Passes', icon: 'infinity' },
  membership: {
    label: 'Membership',
    pluralLabel: 'Memberships',
    icon: 'card-account-details-outline',
  },
  voucher: { label: 'Voucher', pluralLabel: 'Gift vouchers', icon: 'gift-outline' },
};

const INACTIVE_STATUSES = ['used_up', 'expired', 'revoked'];

/** Every entitlement type, in display order. */
export const ENTITLEMENT_TYPES = Object.keys(DESCRIPTIONS_BY_TYPE);

/** @returns {{label: string, pluralLabel: string, icon: string}} */
export function describeEntitlementType(type) {
  return DESCRIPTIONS_BY_TYPE[type];
}

export function isEntitlementInactive({ status }) {
  return INACTIVE_STATUSES.includes(status);
}

/** A bought voucher has no owner, and so is transferable, until a user adds or spends it. */
export function canGiftVoucher(entitlement) {
  return (
    entitlement.type === 'voucher' && !entitlement.userId && !isEntitlementInactive(entitlement)
  );
}

/** Returns the category of an entitlement or a product that covers exactly one. */
export function findSingleCategory({ categories }) {
  return categories.length === 1 ? categories[0] : undefined;
}

/** "Classes, events", for an entitlement or a product. */
export function formatCoveredCategories({ categories }) {
  if (categories.length === 0) {
    return 'Any booking';
  }
  const [firstLabel, ...otherLabels] = categories.map(getCategoryPluralLabel);
  return [firstLabel, ...otherLabels.map((label) => label.toLowerCase())].join(', ');
}

/** `validTo` is exclusive, so an entitlement that ends at midnight shows the day before. */
function formatLastValidDay(validTo) {
  return format(subMilliseconds(toZonedDate(validTo), 1), 'd MMM yyyy');
}

/** "Expires 28 Feb 2027", or why the entitlement cannot be used now. */
export function formatValidity({ status, validFrom, validTo }) {
  switch (status) {
    case 'not_yet_valid':
      return `Starts ${formatFullDate(validFrom)}`;
    case 'expired':
      return `Expired ${formatLastValidDay(validTo)}`;
    case 'used_up':
      return 'Used up';
    case 'revoked':
      return 'Withdrawn';
    default:
      return validTo ? `Expires ${formatLastValidDay(validTo)}` : 'No expiry';
  }
}

/** Whether a pack's unused credits expire within a week of `now`. */
export function isPackExpiringSoon({ type, status, validTo }, now) {
  if (type !== 'pack' || status !== 'active' || !validTo) {
    return false;
  }
  const remainingHours = differenceInHours(validTo, now, { roundingMethod: 'ceil' });
  return remainingHours > 0 && remainingHours <= EXPIRY_NOTICE_HOURS;
}

/** "2 credits expire in 6 days" */
export function describePackExpiry({ creditsLeft, validTo }, now) {
  return `${pluralize(creditsLeft, 'credit expires', 'credits expire')} ${formatTimeUntil(validTo, now)}`;
}
