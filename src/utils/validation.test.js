import { emailSchema, nameSchema, phoneSchema } from './validation';

describe('emailSchema', () => {
  it('trims and lower-cases an email', () => {
    expect(emailSchema.parse(' Alex@Example.COM ')).toBe('alex@example.com');
  });

  it('shows the expected form for a malformed email', () => {
    const { error } = emailSchema.safeParse('alex@example');

    expect(error.issues[0].message).toBe('Enter an email like name@example.com');
  });
});

describe('nameSchema', () => {
  it('rejects a name made of spaces', () => {
    const { error } = nameSchema.safeParse('   ');

    expect(error.issues[0].message).toBe('Enter a name');
  });
});

describe('phoneSchema', () => {
  it.each(['', '07700 900123', '+1 (415) 555-0100'])('accepts "%s"', (phone) => {
    expect(phoneSchema.safeParse(phone).success).toBe(true);
  });

  it.each(['call me', '123'])('rejects "%s"', (phone) => {
    expect(phoneSchema.safeParse(phone).success).toBe(false);
  });
});
