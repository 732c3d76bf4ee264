import { parseAuthCodeInput } from './authCode';

describe('parseAuthCodeInput', () => {
  it('drops the separators of a pasted code', () => {
    expect(parseAuthCodeInput(' 481-902 ', '')).toBe('481902');
  });

  it('converts full-width digits', () => {
    expect(parseAuthCodeInput('４８１', '')).toBe('481');
  });

  it('starts a new code when a digit follows a complete one', () => {
    expect(parseAuthCodeInput('4819027', '481902')).toBe('7');
  });

  it('replaces a partial code with a pasted one', () => {
    expect(parseAuthCodeInput('12481902', '12')).toBe('481902');
  });
});
