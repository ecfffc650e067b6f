import type { Dependencies } from '../dependencies';
import { verifyAccessToken } from '../modules/auth/accessToken';
import { findUser, type UserRow } from '../modules/users/userRepository';
import { ApiError } from './apiError';
import type { HttpServer } from './httpServer';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireAccessToken`. */
    userId: string;
    /** Set by `requireUser`. */
    user: UserRow;
  }
}

export function requireAccessToken(scope: HttpServer, dependencies: Dependencies): void {
  scope.decorateRequest('userId', '');
  scope.addHook('onRequest', async (request) => {
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    if (!accessToken) throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
    request.userId = await verifyAccessToken(accessToken, dependencies);
  });
}

/** Returns the row of the token's account. A deleted account has none, so its tokens stop working at once. */
export function requireAccount<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new ApiError('unauthenticated', 'The account of this token does not exist');
  return row;
}

export function requireUser(scope: HttpServer, { database }: Dependencies): void {
  scope.decorateRequest('user');
  scope.addHook('onRequest', async (request) => {
    request.user = requireAccount(await findUser(database, request.userId));
  });
}
