import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError } from '../../http/apiError';

/**
 * Sets `request.body` to the form's values, with a Buffer for a file. The plugin's own
 * `attachFieldsToBody` would report a malformed or truncated form as a 500.
 */
export async function parseMultipartBody(request: FastifyRequest): Promise<void> {
  const body: Record<string, unknown> = {};
  try {
    for await (const part of request.parts()) {
      body[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
    }
  } catch (cause) {
    const { statusCode, message } = cause as FastifyError;
    throw statusCode
      ? cause
      : new ApiError('invalid_request', `The multipart body is malformed: ${message}`, { cause });
  }
  request.body = body;
}
