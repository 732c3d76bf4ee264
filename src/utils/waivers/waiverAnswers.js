import * as z from 'zod/mini';

import { formatFullDate } from '../dateTime';

import { convertDateInputToIso, formatDateInput } from './dateInput';

// "Answers" are the API's values, by field key. "Inputs" are the form's values, by field index: a
// date is the text as typed, and an unanswered field is `EMPTY_INPUT`.

export const EMPTY_INPUT = '';

const MAX_ANSWER_LENGTH = 2000;

const REQUIRED_MESSAGES = {
  text: 'Enter an answer',
  boolean: 'Choose Yes or No',
  checkbox: 'Tick this box to carry on',
  choice: 'Choose one',
  date: 'Enter a date',
};

function trimInput(input) {
  return typeof input === 'string' ? input.trim() : input;
}

/** Returns the validation message for a trimmed `input`, or null when it is valid. */
function findInputError({ type, required }, input) {
  if (input === EMPTY_INPUT || (type === 'checkbox' && !input)) {
    return required ? REQUIRED_MESSAGES[type] : null;
  }
  if (type === 'date' && !convertDateInputToIso(input)) {
    return 'Enter a real date as day, month and year, like 31/03/1990';
  }
  if (type === 'text' && input.length > MAX_ANSWER_LENGTH) {
    return 'Use 2,000 characters or fewer';
  }
  return null;
}

function createInputsSchema(fields) {
  return z.array(z.unknown()).check(
    z.superRefine((inputs, context) => {
      fields.forEach((field, index) => {
        const message = findInputError(field, trimInput(inputs[index]));
        if (message) {
          context.addIssue({ code: 'custom', path: [index], message });
        }
      });
    }),
  );
}

/** Returns the schema of the form for `fields`: `{inputs, signature}`. */
export function createWaiverFormSchema(fields) {
  return z.object({
    inputs: createInputsSchema(fields),
    signature: z.object({
      mode: z.enum(['drawn', 'typed']),
      content: z.string().check(z.trim(), z.minLength(1, 'Add your signature')),
    }),
  });
}

/** Converts valid `inputs` to the API's answers, omitting the unanswered fields. */
export function convertInputsToAnswers(fields, inputs) {
  const entries = fields.flatMap(({ key, type }, index) => {
    const input = trimInput(inputs[index]);
    if (input === EMPTY_INPUT) {
      return [];
    }
    return [[key, type === 'date' ? convertDateInputToIso(input) : input]];
  });
  return Object.fromEntries(entries);
}

export function convertAnswersToInputs(fields, answers) {
  return fields.map(({ key, type }) => {
    const answer = answers[key] ?? EMPTY_INPUT;
    return type === 'date' ? formatDateInput(answer) : answer;
  });
}

/**
 * Returns the first inputs for `fields`, prefilled from an earlier version where a field kept its
 * key, type and chosen option. A checkbox is consent to one version, so it is never prefilled.
 *
 * @param {{fields: object[], inputs: unknown[]}} [previous]
 */
export function createInitialInputs(fields, previous = { fields: [], inputs: [] }) {
  return fields.map(({ key, type, options }) => {
    if (type === 'checkbox') {
      return false;
    }
    const previousIndex = previous.fields.findIndex(
      (field) => field.key === key && field.type === type,
    );
    const input = previous.inputs[previousIndex] ?? EMPTY_INPUT;
    return type === 'choice' && !options.includes(input) ? EMPTY_INPUT : input;
  });
}

/** Returns a signed `answer` as the user reads it. */
export function formatAnswer({ type }, answer) {
  if (typeof answer === 'boolean') {
    return answer ? 'Yes' : 'No';
  }
  if (!answer) {
    return 'Not answered';
  }
  return type === 'date' ? formatFullDate(`${answer}T00:00:00Z`) : answer;
}
