import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';

// SCAFFOLD
export function registerAdminRoutes(_app: HttpServer, _dependencies: Dependencies): void {}
