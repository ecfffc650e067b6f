import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Drizzle appends the bound values of a failed query to the error's message, and so to its stack. */
const QUERY_PARAMETERS = /\n\s*params: .*?(?=\n {4,}at |$)/gs;

function removeQueryParameters(text: unknown): string {
  return String(text).replace(QUERY_PARAMETERS, '');
}

/** Omits the headers and the query string, which hold tokens, codes, addresses and coordinates. */
function serialiseRequest({ method, url }: FastifyRequest): object {
  return { method, path: url.split('?')[0] };
}

/** Lists the fields to keep, because libraries attach rows, claims and requests to their errors. */
function serialiseError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: removeQueryParameters(error.message),
    stack: removeQueryParameters(error.stack),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

/** Writes one JSON object a line to `destination`, which defaults to standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { req: serialiseRequest, err: serialiseError, msg: removeQueryParameters } },
    destination,
  );
}
