import { parseConfig } from '../src/config';
import { createDependencies } from '../src/dependencies';
import { startWorker } from '../src/jobs/worker';

// A real worker process that stalls after storing its third push, before it can mark any alert as sent.
const STALLING_PUSH_COUNT = 3;

const dependencies = createDependencies(parseConfig(process.env), {
  getNow: () => new Date(process.env.NOW),
});
const { send } = dependencies.pushSender;
let pushCount = 0;

dependencies.pushSender.send = async (...message) => {
  await send(...message);
  pushCount += 1;
  if (pushCount === STALLING_PUSH_COUNT) await new Promise(() => process.send('stalled'));
};
await startWorker(dependencies);
