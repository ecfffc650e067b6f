import { getButton, requestSignInCode } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ page, openApp }) => {
  await openApp();
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await captureScreen(page, 'sign-in/email');

  await getButton(page, 'Send me a code').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in/email-invalid');

  await requestSignInCode(page, 'gardener@example.com');
  await captureScreen(page, 'sign-in/code');
});
