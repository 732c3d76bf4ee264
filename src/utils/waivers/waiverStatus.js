import { formatFullDate } from '../dateTime';
import { describeError } from '../errorMessages';

/** Converts the API's `Waiver` to its `WaiverStatus`. */
export function toWaiverStatus({ id, title, version, signedVersion, signedAt }) {
  return { id, title, isSigned: signedVersion === version, signedAt };
}

export function describeWaiverStatus({ isSigned, signedAt }) {
  if (isSigned) {
    return `Signed ${formatFullDate(signedAt)}`;
  }
  return signedAt ? 'Updated since you signed' : 'Sign before you check in';
}

/** @returns {{title: string, message: string}} Why signing failed. */
export function describeSigningError(error) {
  if (error.code === 'invalid_request' && error.details?.signaturePng) {
    return {
      title: 'We couldn’t save that signature',
      message: 'Clear it and sign again. Your answers are still here.',
    };
  }
  return describeError(error);
}
