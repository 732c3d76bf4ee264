import { emailSchema, nameSchema } from './validation';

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
