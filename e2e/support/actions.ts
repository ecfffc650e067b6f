import { expect } from '@playwright/test';

/** A string must equal the button's accessibility label. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).tap();
}

export async function requestSignInCode(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Send me a code').tap();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function signInByEmail(page, backend, email) {
  await requestSignInCode(page, email);
  const { code } = (await backend.get(`/dev/mail?${new URLSearchParams({ email })}`)).body;
  await page.getByLabel('Code', { exact: true }).fill(code);
}
