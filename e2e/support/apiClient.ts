/** Returns a client with the interface of the backend's test client, so the backend's garden fixtures accept it. */
export function createApiClient(baseUrl, getAccessToken = () => undefined) {
  const createMethod = (method) => async (path, payload) => {
    const accessToken = await getAccessToken();
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
