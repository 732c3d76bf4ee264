export const AUTH_CODE_LENGTH = 6;

/**
 * Returns the code after its input's text changes to `text`. Separators are dropped, and digits
 * that no longer fit after `previousCode`, typed or pasted, start a new code.
 */
export function parseAuthCodeInput(text, previousCode) {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const startIndex = digits.length > AUTH_CODE_LENGTH ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + AUTH_CODE_LENGTH);
}
