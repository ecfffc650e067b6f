import { getCrop } from '@plotling/core/catalogue/crops';
import { STATUS_BY_ERROR_CODE } from '@plotling/core/contracts/errors';
import { MAXIMUM_TICKET_LENGTH, TICKET_STATES } from '@plotling/core/contracts/tickets';
import type { Instant } from '@plotling/core/dates/localDate';
import { TIERS } from '@plotling/core/tiers/tiers';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../../database/databaseErrors';
import { ApiError } from '../../http/apiError';

const INSTANT_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

const ERROR_TEXT_BY_STATUS: Record<number, string> = {
  400: "Some of those details weren't accepted. Go back and check them.",
  403: 'That form has expired. Go back, reload the page and try again.',
  404: "That page doesn't exist, or the gardener has deleted their account.",
  413: 'That is too large to send.',
  429: 'Too many tries. Wait a little while and try again.',
};
const DEFAULT_ERROR_TEXT = 'Something went wrong on our side. Go back and try again.';

/** The constants and formatters that every template can use. */
export const TEMPLATE_CONTEXT = {
  MAXIMUM_TICKET_LENGTH,
  TICKET_STATES,
  TIERS,
  getCrop,
  formatInstant: (instant: Instant): string => `${INSTANT_FORMAT.format(new Date(instant))} UTC`,
  capitaliseWord: (word: string): string => word.charAt(0).toUpperCase() + word.slice(1),
};

export function renderPage(reply: FastifyReply, templateName: string, values: object = {}): FastifyReply {
  return reply
    .header('cache-control', 'no-store')
    .view(templateName, { ...values, agentEmail: reply.request.agentEmail, csrfToken: reply.generateCsrf() });
}

function getErrorStatus(error: FastifyError | ApiError): number {
  if (error instanceof ApiError) return STATUS_BY_ERROR_CODE[error.body.code];
  return isDatabaseUnavailable(error) ? 503 : (error.statusCode ?? 500);
}

export function handlePageError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const status = getErrorStatus(error);
  if (status === 401) return reply.redirect('/admin/sign-in', 303);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  return renderPage(reply.code(status), 'error', {
    errorText: ERROR_TEXT_BY_STATUS[status] ?? DEFAULT_ERROR_TEXT,
  });
}
