import { MINUTE_MS } from '@plotling/core/dates/durations';
import { describe, expect, it, vi } from 'vitest';
import { createEmail, setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();

async function requestCode(email) {
  await testApp.guest.post('/auth/code', { email });
  return testApp.sentMails.at(-1).text.match(/\d{6}/)[0];
}

function verifyCode(email, code) {
  return testApp.guest.post('/auth/verify', { email, code });
}

async function signIn(email = createEmail()) {
  return (await verifyCode(email, await requestCode(email))).body;
}

function refreshTokens({ refreshToken }) {
  return testApp.guest.post('/auth/refresh', { refreshToken });
}

function getProfile({ accessToken }) {
  return testApp.createClient(() => accessToken).get('/me');
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-in codes', () => {
  it('opens the same account whatever the case and spacing of the address', async () => {
    const firstProfile = await getProfile(await signIn('sam@example.com'));
    const secondProfile = await getProfile(await signIn(' Sam@Example.com '));

    expect(secondProfile.body).toMatchObject({ id: firstProfile.body.id, email: 'sam@example.com' });
  });

  it('accepts a code pasted with a space', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    expect((await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('stores only a hash of the code', async () => {
    const email = createEmail();
    await requestCode(email);

    const [row] = await testApp.queryRows('select code_hash from sign_in_codes where email = $1', [email]);

    expect(row.code_hash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('creates no account for a wrong code', async () => {
    const email = createEmail();

    const response = await verifyCode(email, getWrongCode(await requestCode(email)));

    expect(response.body.code).toBe('invalid_code');
    expect(await testApp.queryRows('select id from users where email = $1', [email])).toEqual([]);
  });

  it('refuses a used code', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await verifyCode(email, code);

    expect((await verifyCode(email, code)).body.code).toBe('expired_code');
  });

  it('refuses a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    testApp.advanceClock(10 * MINUTE_MS);

    expect((await verifyCode(email, code)).body.code).toBe('expired_code');
  });

  it('refuses the right code after 5 wrong attempts', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, getWrongCode(code))));

    expect((await verifyCode(email, code)).body.code).toBe('expired_code');
  });

  it('sends at most 5 codes to one address in 30 minutes', async () => {
    const email = createEmail();

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => testApp.guest.post('/auth/code', { email })),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
    expect(testApp.sentMails).toHaveLength(5);
  });

  it('reports an SMTP failure', async () => {
    vi.spyOn(testApp.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect((await testApp.guest.post('/auth/code', { email: createEmail() })).body.code).toBe(
      'mail_unavailable',
    );
  });
});

describe('sessions', () => {
  it('expires an access token after 15 minutes', async () => {
    const tokens = await signIn();
    testApp.advanceClock(15 * MINUTE_MS);

    expect((await getProfile(tokens)).status).toBe(401);
  });

  it('returns the same refresh token when a lost response is requested again', async () => {
    const tokens = await signIn();
    const lostResponse = await refreshTokens(tokens);

    expect(await refreshTokens(tokens)).toMatchObject({
      status: 200,
      body: { refreshToken: lostResponse.body.refreshToken },
    });
  });

  it('refuses a refresh token once its successor has been used', async () => {
    const tokens = await signIn();
    await refreshTokens((await refreshTokens(tokens)).body);

    expect((await refreshTokens(tokens)).status).toBe(401);
  });

  it('refuses a refresh token after sign-out', async () => {
    const tokens = await signIn();
    await testApp.guest.post('/auth/sign-out', tokens);

    expect((await refreshTokens(tokens)).status).toBe(401);
  });
});
