import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';

// SCAFFOLD
export function registerTicketRoutes(_app: HttpServer, _dependencies: Dependencies): void {}
