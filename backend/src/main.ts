import { createApp } from './app';
import { runProcess } from './runProcess';

runProcess(async (dependencies) => {
  const app = createApp(dependencies);
  await app.listen({ host: dependencies.config.HOST, port: dependencies.config.PORT });
  return async () => {
    // Otherwise a connection with a request in progress stays open after its response, and delays the exit.
    app.server.keepAliveTimeout = 1;
    await app.close();
  };
});
