import { readFileSync } from 'node:fs';

import { describeError } from './errorMessages';

function readApiErrorCodes() {
  const definition = readFileSync('server/api/openapi.yaml', 'utf8');
  const [, enumBlock] = definition.match(/ErrorCode:\s+type: string\s+enum:\n((?: +- .*\n)+)/);
  return Array.from(enumBlock.matchAll(/- (\w+)/g), (match) => match[1]);
}

describe('describeError', () => {
  const specificCodes = readApiErrorCodes().filter((code) => code !== 'internal_error');

  it.each([...specificCodes, 'network_error', 'timeout'])('has specific text for %s', (code) => {
    expect(describeError({ code }).title).not.toBe('Something went wrong');
  });

  it('shows the provider’s reason for a declined card', () => {
    const error = { code: 'card_declined', details: { reason: 'insufficient_funds' } };

    expect(describeError(error).title).toBe('Card declined: insufficient funds');
  });

  it.each([
    [24, 'Try again in 24 seconds.'],
    [899, 'Try again in 15 minutes.'],
  ])('names a Retry-After of %i seconds', (retryAfterSeconds, expected) => {
    expect(describeError({ code: 'rate_limited', retryAfterSeconds }).message).toBe(expected);
  });

  it('hides the technical message of an unknown error', () => {
    expect(describeError(new TypeError('booking is undefined'))).toEqual({
      title: 'Something went wrong',
      message: 'That’s on our side. Please try again.',
    });
  });
});
