import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';

// SCAFFOLD
export function registerSocialSignInRoutes(_app: HttpServer, _dependencies: Dependencies): void {}
