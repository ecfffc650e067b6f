// Values for a route's `config`. Each limit counts per IP address, route and process.
export const SIGN_IN_ROUTE_CONFIG = { rateLimit: { max: 120, timeWindow: '1 minute' } };
export const PHOTO_ROUTE_CONFIG = { rateLimit: { max: 120, timeWindow: '1 minute' } };
export const SUMMARY_ROUTE_CONFIG = { rateLimit: { max: 30, timeWindow: '1 minute' } };
