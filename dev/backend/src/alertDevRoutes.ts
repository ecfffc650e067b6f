import type { Dependencies } from '@plotling/backend/dependencies';
import type { HttpServer } from '@plotling/backend/http/httpServer';
import type { FakePushSender } from './fakePushSender';
import type { ForecastServer } from './forecastServer';

// SCAFFOLD: PUT /dev/forecast, POST /dev/jobs/alerts and GET /dev/pushes.
export function registerAlertDevRoutes(
  _app: HttpServer,
  _dependencies: Dependencies,
  _standIns: { forecastServer: ForecastServer; fakePushSender: FakePushSender },
): void {}
