export async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export function enterAuthCode(page, code) {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}
