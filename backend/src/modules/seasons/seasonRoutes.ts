import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';

// SCAFFOLD
export function registerSeasonRoutes(_app: HttpServer, _dependencies: Dependencies): void {}
