import { isBefore } from 'date-fns/isBefore';

const TAGS_BY_STATUS = {
  pending: { label: 'To approve', tone: 'accent' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'error' },
  expired: { label: 'Expired', tone: 'warning' },
};

/** A pending request counts as expired from its deadline, before the server reports it. */
export function getChargeStatus({ status, expiresAt }, now) {
  return status === 'pending' && !isBefore(now, expiresAt) ? 'expired' : status;
}

/** @returns {{label: string, tone: string}} */
export function describeChargeStatus(status) {
  return TAGS_BY_STATUS[status];
}

/** Keeps the order within the pending requests, and within the rest. */
export function sortPendingFirst(chargeRequests, now) {
  const pendingRequests = chargeRequests.filter(
    (request) => getChargeStatus(request, now) === 'pending',
  );
  return [
    ...pendingRequests,
    ...chargeRequests.filter((request) => !pendingRequests.includes(request)),
  ];
}

/** The credit that approval would leave. Its amount is negative when the credit is insufficient. */
export function getCreditAfterCharge(chargeRequest, creditBalance) {
  return { ...creditBalance, amount: creditBalance.amount - chargeRequest.amount.amount };
}
