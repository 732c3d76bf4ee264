import * as z from 'zod/mini';

const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com';

/** Parses to the trimmed, lower-case form that the server stores. */
export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(254, 'That email is too long')),
  z.email(INVALID_EMAIL_MESSAGE),
);

export const nameSchema = z
  .string()
  .check(z.trim(), z.minLength(1, 'Enter a name'), z.maxLength(120, 'Use 120 characters or fewer'));

/** An empty string is valid, and removes the number. */
export const phoneSchema = z
  .string()
  .check(
    z.trim(),
    z.maxLength(32, 'That number is too long'),
    z.regex(/^(\+?([\s().-]*\d){5,})?$/, 'Enter a number like 07700 900123'),
  );
