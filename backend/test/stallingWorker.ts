import { parseConfig } from '../src/config';
import { createDependencies } from '../src/dependencies';
import { startWorker } from '../src/jobs/worker';

// A real worker process that stores 3 pushes and stalls on the others, so it marks no alert as sent.
const PUSH_LIMIT = 3;

const dependencies = createDependencies(parseConfig(process.env), {
  getNow: () => new Date(process.env.NOW),
});
const { send } = dependencies.pushSender;
let startedCount = 0;
let storedCount = 0;

dependencies.pushSender.send = async (...message) => {
  startedCount += 1;
  if (startedCount > PUSH_LIMIT) await new Promise(() => {});
  await send(...message);
  storedCount += 1;
  if (storedCount === PUSH_LIMIT) process.send('stalled');
};
await startWorker(dependencies);
