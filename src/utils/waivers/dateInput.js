import { isExists } from 'date-fns/isExists';

const DATE_INPUT_PATTERN = /^(\d{1,2})\D+(\d{1,2})\D+([1-9]\d{3})$/;

/** Inserts the slashes of DD/MM/YYYY, which a number pad lacks, and leaves typed separators. */
export function insertDateSeparators(text) {
  return text.replace(/^(\d{2})(\d)/, '$1/$2').replace(/^(\d{1,2}\D\d{2})(\d)/, '$1/$2');
}

/** Converts day, month and year text to `YYYY-MM-DD`. Returns null when it is not a real date. */
export function convertDateInputToIso(text) {
  const match = DATE_INPUT_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, day, month, year] = match;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) {
    return null;
  }
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Converts `YYYY-MM-DD` to DD/MM/YYYY. */
export function formatDateInput(isoDate) {
  return isoDate.split('-').reverse().join('/');
}
