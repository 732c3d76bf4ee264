import { createCompanionSchema } from './companionSchema';

const schema = createCompanionSchema({
  bookerEmail: 'maya@example.com',
  otherCompanions: [{ name: 'Jo', email: 'jo@example.com' }, { name: 'Kit' }],
});

function parseCompanion(values) {
  return schema.safeParse({ name: 'Sam', email: '', paysOwn: false, ...values });
}

describe('createCompanionSchema', () => {
  it('trims the name and normalises the email', () => {
    const result = parseCompanion({ name: '  Zoë Ng ', email: ' Zoe@Example.COM ' });

    expect(result.data).toEqual({ name: 'Zoë Ng', email: 'zoe@example.com', paysOwn: false });
  });

  it('accepts a second guest without an email', () => {
    expect(parseCompanion({ email: '  ' }).data).toEqual({ name: 'Sam', paysOwn: false });
  });

  it.each([
    [{ name: ' ' }, 'name', 'Enter a name'],
    [{ email: 'sam@' }, 'email', 'Enter an email like name@example.com'],
    [{ paysOwn: true }, 'email', 'Add their email, so that we can send the payment link'],
    [{ email: 'MAYA@example.com' }, 'email', 'That’s your own email, so enter theirs'],
    [{ email: 'Jo@example.com ' }, 'email', 'Someone in your group already has that email'],
  ])('rejects %j at the field %s', (values, field, message) => {
    expect(parseCompanion(values).error.issues).toMatchObject([{ path: [field], message }]);
  });
});
