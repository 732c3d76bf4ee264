import * as z from 'zod/mini';

import { emailSchema, nameSchema } from '../validation';

import { PARTY_ERROR_MESSAGES } from './partyErrors';

const optionalEmailSchema = z.pipe(
  z.pipe(
    z.string(),
    z.transform((text) => text.trim() || undefined),
  ),
  z.optional(emailSchema),
);

function refineEmail(reason, isValid) {
  return z.refine(isValid, { path: ['email'], error: PARTY_ERROR_MESSAGES[reason] });
}

/**
 * Returns the schema that parses the companion form into the API's `Companion`.
 *
 * @param {{bookerEmail: string, otherCompanions: {email?: string}[]}} party
 */
export function createCompanionSchema({ bookerEmail, otherCompanions }) {
  return z.object({ name: nameSchema, email: optionalEmailSchema, paysOwn: z.boolean() }).check(
    refineEmail('email_required', ({ email, paysOwn }) => Boolean(email) || !paysOwn),
    refineEmail('email_is_booker', ({ email }) => !email || email !== bookerEmail),
    refineEmail(
      'email_repeated',
      ({ email }) => !email || otherCompanions.every((companion) => companion.email !== email),
    ),
  );
}
