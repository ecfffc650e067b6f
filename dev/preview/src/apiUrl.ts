const parameters = new URLSearchParams(window.location.search);

/** The dev backend on the preview's host. `?apiPort=` selects another port. */
export const API_URL = `http://${window.location.hostname}:${Number(parameters.get('apiPort') ?? 3000)}`;
