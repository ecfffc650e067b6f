import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@plotling/core/dates/durations';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createBed } from '../../../test/gardenFixtures';
import { setUpTestApp } from '../../../test/testApp';

const AGENT_EMAIL = 'agent@example.com';

const testApp = setUpTestApp(() => ({ environment: { SUPPORT_AGENT_EMAILS: AGENT_EMAIL } }));

beforeEach(async () => {
  vi.restoreAllMocks();
  await testApp.queryRows('delete from users');
  await testApp.queryRows('delete from sign_in_codes');
});

/** Keeps cookies, and submits forms with the CSRF token of the latest page. */
function createBrowser() {
  const cookies = {};
  let csrfToken;

  async function sendRequest(options) {
    const response = await testApp.app.inject({ ...options, cookies });
    for (const { name, value } of response.cookies) cookies[name] = value;
    csrfToken = /name="_csrf" value="(.+?)"/.exec(response.body)?.[1] ?? csrfToken;
    return response;
  }

  return {
    openPage: (url) => sendRequest({ url }),
    submitForm: (url, fields) =>
      sendRequest({
        method: 'POST',
        url,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        payload: new URLSearchParams({ _csrf: csrfToken, ...fields }).toString(),
      }),
  };
}

function getLatestCode() {
  return testApp.sentMails.at(-1).subject.slice(0, 6);
}

async function requestCode(email) {
  const browser = createBrowser();
  await browser.openPage('/admin/sign-in');
  await browser.submitForm('/admin/sign-in', { email });
  return browser;
}

async function signInAsAgent() {
  const browser = await requestCode(AGENT_EMAIL);
  await browser.submitForm('/admin/verify', { email: AGENT_EMAIL, code: getLatestCode() });
  return browser;
}

async function createTicket(text = 'My basil is wilting') {
  const user = await testApp.createUser({ tier: 'cultivator', zone: '5a' });
  const id = randomUUID();
  await user.post('/tickets', { id, text });
  return {
    user,
    id,
    pageUrl: `/admin/tickets/${id}`,
    readTicket: async () => (await user.get(`/tickets/${id}`)).body,
  };
}

async function expectSignedOut(browser) {
  expect((await browser.openPage('/admin')).headers.location).toBe('/admin/sign-in');
}

describe('access', () => {
  it.each(['/admin', '/admin/users', '/admin/tickets/1'])(
    'redirects a visitor from %s to sign-in',
    async (url) => {
      expect((await createBrowser().openPage(url)).headers.location).toBe('/admin/sign-in');
    },
  );

  it('sends no code to an address that is not listed', async () => {
    await requestCode('gardener@example.com');

    expect(testApp.sentMails).toEqual([]);
  });

  it("refuses a gardener's valid app code", async () => {
    const email = 'gardener@example.com';
    const browser = await requestCode(email);
    await testApp.guest.post('/auth/code', { email });

    await browser.submitForm('/admin/verify', { email, code: getLatestCode() });

    await expectSignedOut(browser);
  });

  it('sets a secure session cookie', async () => {
    const browser = await requestCode(AGENT_EMAIL);

    const { cookies } = await browser.submitForm('/admin/verify', {
      email: AGENT_EMAIL,
      code: getLatestCode(),
    });

    expect(cookies).toMatchObject([{ httpOnly: true, secure: true, sameSite: 'Lax', path: '/admin' }]);
  });

  it('ends a session after 12 hours', async () => {
    const browser = await signInAsAgent();

    testApp.advanceClock(12 * HOUR_MS);

    await expectSignedOut(browser);
  });

  it('ends the session of an agent who is no longer listed', async () => {
    const browser = await signInAsAgent();

    vi.spyOn(testApp.dependencies.config, 'SUPPORT_AGENT_EMAILS', 'get').mockReturnValue([]);

    await expectSignedOut(browser);
  });

  it('signs out', async () => {
    const browser = await signInAsAgent();

    await browser.submitForm('/admin/sign-out');

    await expectSignedOut(browser);
  });

  it('refuses a form without its CSRF token', async () => {
    const { pageUrl, readTicket } = await createTicket();
    const browser = await signInAsAgent();

    const response = await browser.submitForm(pageUrl, { _csrf: '', state: 'closed', reply: '' });

    expect(response.statusCode).toBe(403);
    expect((await readTicket()).state).toBe('open');
  });

  it('allows no script in its content security policy', async () => {
    const policy = (await createBrowser().openPage('/admin/sign-in')).headers['content-security-policy'];

    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toContain('script-src');
  });
});

describe('inbox', () => {
  it('lists the oldest open ticket first', async () => {
    await createTicket('First question');
    testApp.advanceClock(HOUR_MS);
    await createTicket('Second question');
    const browser = await signInAsAgent();

    expect((await browser.openPage('/admin')).body).toMatch(/First question.*Second question/s);
  });

  it("shows the user's zone and plants", async () => {
    const { user } = await createTicket();
    await createBed(user, { cropIds: ['radish', 'radish'] });
    const browser = await signInAsAgent();

    expect((await browser.openPage('/admin')).body).toMatch(/Zone 5a.*Radish × 2/s);
  });

  it('filters by state', async () => {
    const { pageUrl } = await createTicket();
    const browser = await signInAsAgent();

    await browser.submitForm(pageUrl, { state: 'closed', reply: '' });

    expect((await browser.openPage('/admin?state=open')).body).not.toContain(pageUrl);
    expect((await browser.openPage('/admin?state=closed')).body).toContain(pageUrl);
  });

  it("escapes a ticket's text", async () => {
    const { pageUrl } = await createTicket('<b>Help</b>');
    const browser = await signInAsAgent();

    expect((await browser.openPage(pageUrl)).body).toContain('&lt;b&gt;Help&lt;/b&gt;');
  });

  it('stores a reply with plain line breaks', async () => {
    const { pageUrl, readTicket } = await createTicket();
    const browser = await signInAsAgent();

    await browser.submitForm(pageUrl, { state: 'answered', reply: 'Water it.\r\nThen wait.' });

    expect(await readTicket()).toMatchObject({ state: 'answered', reply: 'Water it.\nThen wait.' });
  });

  it('notifies the user once when a ticket is answered and then closed', async () => {
    const { user, id, pageUrl } = await createTicket();
    const browser = await signInAsAgent();

    await browser.submitForm(pageUrl, { state: 'answered', reply: 'Water it.' });
    await browser.submitForm(pageUrl, { state: 'closed', reply: 'Water it.' });

    expect((await user.get('/pushes')).body).toMatchObject([{ target: { ticketId: id } }]);
  });

  it('shows an oversized reply again instead of storing it', async () => {
    const { pageUrl, readTicket } = await createTicket();
    const browser = await signInAsAgent();
    const reply = 'a'.repeat(4001);

    const response = await browser.submitForm(pageUrl, { state: 'answered', reply });

    expect(response.body).toContain(reply);
    expect((await readTicket()).reply).toBeNull();
  });
});

describe('users', () => {
  it('finds a user by an address in any case', async () => {
    const user = await testApp.createUser({ email: 'sam@example.com' });
    const browser = await signInAsAgent();

    expect((await browser.openPage('/admin/users?email=+Sam@Example.com')).body).toContain(user.id);
  });

  it('hides the plants of a user without tickets', async () => {
    const user = await testApp.createUser();
    await createBed(user, { cropIds: ['radish'] });
    const browser = await signInAsAgent();

    const { body } = await browser.openPage(`/admin/users?email=${user.email}`);

    expect(body).toContain('stay private');
    expect(body).not.toContain('Radish');
  });

  it('reports an unknown address', async () => {
    const browser = await signInAsAgent();

    expect((await browser.openPage('/admin/users?email=x@example.com')).body).toContain(
      'No account has that address',
    );
  });

  it('sets a tier with an audit record', async () => {
    const user = await testApp.createUser();
    const browser = await signInAsAgent();

    await browser.submitForm(`/admin/users/${user.id}/tier`, { tier: 'grower' });

    expect((await user.get('/me')).body.tier).toBe('grower');
    expect(await testApp.queryRows('select * from tier_changes')).toMatchObject([
      { user_id: user.id, agent_email: AGENT_EMAIL, previous_tier: 'free', next_tier: 'grower' },
    ]);
  });
});
