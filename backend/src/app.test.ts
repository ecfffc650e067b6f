import { expect, it } from 'vitest';
import { setUpTestApp } from '../test/testApp';

const testApp = setUpTestApp();

async function getDocumentedPaths() {
  return (await testApp.guest.get('/openapi.json')).body.paths;
}

it('generates the OpenAPI request schemas from the contracts', async () => {
  const { requestBody } = (await getDocumentedPaths())['/auth/verify'].post;

  expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'code']);
});

it('documents which routes need an access token', async () => {
  const paths = await getDocumentedPaths();

  expect(paths['/beds'].get.security).toEqual([{ accessToken: [] }]);
  expect(paths['/auth/code'].post.security).toEqual([]);
});

it('omits the support inbox from the OpenAPI document', async () => {
  expect(Object.keys(await getDocumentedPaths()).filter((path) => path.startsWith('/admin'))).toEqual([]);
});

it('offers no sign-in provider that is not configured', async () => {
  expect((await testApp.guest.get('/auth/providers')).body).toEqual([]);
  expect((await testApp.guest.get('/auth/providers/google')).status).toBe(404);
});

it('forbids HTTP caches to store account data', async () => {
  const user = await testApp.createUser();

  expect((await user.get('/today')).headers['cache-control']).toBe('no-store');
});
