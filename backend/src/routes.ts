import type { Dependencies } from './dependencies';
import { requireAccessToken, requireUser } from './http/authentication';
import type { HttpServer } from './http/httpServer';
import { registerAccountRoutes } from './modules/account/accountRoutes';
import { registerAdminRoutes } from './modules/admin/adminRoutes';
import { registerAlertRoutes } from './modules/alerts/alertRoutes';
import { registerAuthRoutes } from './modules/auth/authRoutes';
import { registerBedRoutes } from './modules/beds/bedRoutes';
import { registerCareLogRoutes } from './modules/careLogs/careLogRoutes';
import { registerCareTaskRoutes } from './modules/careTasks/careTaskRoutes';
import { registerClimateRoutes } from './modules/climate/climateRoutes';
import { registerCoachRoutes } from './modules/coach/coachRoutes';
import { registerExportRoutes } from './modules/export/exportRoutes';
import { registerHarvestRoutes } from './modules/harvests/harvestRoutes';
import { registerJourneyRoutes } from './modules/journey/journeyRoutes';
import { registerMediaRoutes } from './modules/media/mediaRoutes';
import { registerPlantPhotoRoutes } from './modules/plantPhotos/plantPhotoRoutes';
import { registerPlantRoutes } from './modules/plants/plantRoutes';
import { registerProgressRoutes } from './modules/progress/progressRoutes';
import { registerPushRoutes } from './modules/pushes/pushRoutes';
import { registerSeasonRoutes } from './modules/seasons/seasonRoutes';
import { registerSnapshotRoutes } from './modules/snapshot/snapshotRoutes';
import { registerSocialSignInRoutes } from './modules/socialSignIn/socialSignInRoutes';
import { registerSpotRoutes } from './modules/spots/spotRoutes';
import { registerStreakRoutes } from './modules/streaks/streakRoutes';
import { registerTicketRoutes } from './modules/tickets/ticketRoutes';
import { registerUserRoutes } from './modules/users/userRoutes';

const PUBLIC_ROUTES = [registerAdminRoutes, registerAuthRoutes, registerSocialSignInRoutes];

const USER_ROUTES = [
  registerAccountRoutes,
  registerAlertRoutes,
  registerBedRoutes,
  registerCareLogRoutes,
  registerCareTaskRoutes,
  registerClimateRoutes,
  registerCoachRoutes,
  registerExportRoutes,
  registerHarvestRoutes,
  registerJourneyRoutes,
  registerMediaRoutes,
  registerPlantPhotoRoutes,
  registerPlantRoutes,
  registerProgressRoutes,
  registerPushRoutes,
  registerSeasonRoutes,
  registerSpotRoutes,
  registerStreakRoutes,
  registerTicketRoutes,
  registerUserRoutes,
];

export function registerRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/health', { logLevel: 'warn' }, (_request, reply) => reply.code(204).send());
  for (const registerModule of PUBLIC_ROUTES) registerModule(app, dependencies);

  app.register(async (tokenScope) => {
    requireAccessToken(tokenScope, dependencies);
    // The snapshot query reads the user's row itself.
    registerSnapshotRoutes(tokenScope, dependencies);

    tokenScope.register(async (userScope) => {
      requireUser(userScope, dependencies);
      for (const registerModule of USER_ROUTES) registerModule(userScope, dependencies);
    });
  });
}
