import { codeRequestSchema, codeVerificationSchema } from '@plotling/core/contracts/auth';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@plotling/core/contracts/errors';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { HttpServer } from '../../http/httpServer';
import { SIGN_IN_ROUTE_CONFIG } from '../../http/rateLimits';
import { sendAgentCode, signInAgent, verifyAgentSession } from './agentSessionService';
import { renderPage } from './pages';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireAgent`. */
    agentEmail: string;
  }
}

const SESSION_COOKIE_NAME = 'agent_session';

const ERROR_TEXT_BY_CODE: Partial<Record<ErrorCode, string>> = {
  invalid_code: "That code doesn't match. Check the newest email from us.",
  expired_code: 'That code no longer works. Ask for a new one.',
};

// These accept any text, so that a page can show an invalid value again beside its error.
const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = codeRequestSchema.extend({ code: z.string() });

export function requireAgent(scope: HttpServer, dependencies: Dependencies): void {
  scope.decorateRequest('agentEmail', '');
  scope.addHook('onRequest', async (request) => {
    request.agentEmail = await verifyAgentSession(request.cookies[SESSION_COOKIE_NAME] ?? '', dependencies);
  });
}

export function registerAgentSessionRoutes(scope: HttpServer, dependencies: Dependencies): void {
  scope.get('/sign-in', (_request, reply) => renderPage(reply, 'signIn', { email: '' }));

  scope.post(
    '/sign-in',
    { config: SIGN_IN_ROUTE_CONFIG, schema: { body: emailFormSchema } },
    async ({ body }, reply) => {
      const form = codeRequestSchema.safeParse(body);
      if (!form.success) {
        return renderPage(reply.code(400), 'signIn', {
          ...body,
          errorText: 'Enter an email address like you@example.com.',
        });
      }
      await sendAgentCode(form.data.email, dependencies);
      return renderPage(reply, 'signInCode', form.data);
    },
  );

  scope.post(
    '/verify',
    { config: SIGN_IN_ROUTE_CONFIG, schema: { body: codeFormSchema } },
    async ({ body }, reply) => {
      const form = codeVerificationSchema.safeParse(body);
      if (!form.success) {
        return renderPage(reply.code(400), 'signInCode', {
          ...body,
          errorText: 'Enter the 6 digits from the email.',
        });
      }
      try {
        const sessionToken = await signInAgent(form.data, dependencies);
        return reply.setCookie(SESSION_COOKIE_NAME, sessionToken).redirect('/admin', 303);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const { code } = error.body;
        return renderPage(reply.code(STATUS_BY_ERROR_CODE[code]), 'signInCode', {
          ...body,
          errorText: ERROR_TEXT_BY_CODE[code],
        });
      }
    },
  );

  scope.post('/sign-out', (_request, reply) =>
    reply.clearCookie(SESSION_COOKIE_NAME).redirect('/admin/sign-in', 303),
  );
}
