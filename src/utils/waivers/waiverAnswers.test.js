import { createWaiverField } from '../../../test/factories';

import {
  convertInputsToAnswers,
  createInitialInputs,
  createWaiverFormSchema,
} from './waiverAnswers';

function findErrorMessage(field, input) {
  const values = { inputs: [input], signature: { mode: 'typed', content: 'Maya' } };
  return createWaiverFormSchema([createWaiverField(field)]).safeParse(values).error?.issues[0]
    .message;
}

describe('createWaiverFormSchema', () => {
  it('accepts false for a required boolean', () => {
    expect(findErrorMessage({ type: 'boolean' }, false)).toBeUndefined();
  });

  it('rejects false for a required checkbox', () => {
    expect(findErrorMessage({ type: 'checkbox' }, false)).toBe('Tick this box to carry on');
  });

  it('rejects spaces for required text', () => {
    expect(findErrorMessage({ type: 'text' }, '   ')).toBe('Enter an answer');
  });

  it('rejects text over 2,000 characters', () => {
    expect(findErrorMessage({ type: 'text' }, 'a'.repeat(2001))).toBe(
      'Use 2,000 characters or fewer',
    );
  });

  it('rejects an impossible date in an optional field', () => {
    expect(findErrorMessage({ type: 'date', required: false }, '31/02/1990')).toMatch(
      'Enter a real date',
    );
  });
});

describe('convertInputsToAnswers', () => {
  it('omits an unanswered field', () => {
    expect(convertInputsToAnswers([createWaiverField({ required: false })], [' '])).toEqual({});
  });
});

describe('createInitialInputs', () => {
  const contact = createWaiverField();

  it('follows a field to its new index', () => {
    const actual = createInitialInputs([createWaiverField({ key: 'doctor' }), contact], {
      fields: [contact],
      inputs: ['Jo'],
    });

    expect(actual).toEqual(['', 'Jo']);
  });

  it('drops an input whose field changed type', () => {
    expect(
      createInitialInputs([{ ...contact, type: 'date' }], { fields: [contact], inputs: ['Jo'] }),
    ).toEqual(['']);
  });

  it('drops a choice that is no longer an option', () => {
    const level = createWaiverField({ type: 'choice', options: ['Beginner'] });

    expect(createInitialInputs([level], { fields: [level], inputs: ['Expert'] })).toEqual(['']);
  });

  it('never prefills a checkbox', () => {
    const consent = createWaiverField({ type: 'checkbox' });

    expect(createInitialInputs([consent], { fields: [consent], inputs: [true] })).toEqual([false]);
  });
});
