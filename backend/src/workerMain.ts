import { startWorker } from './jobs/worker';
import { runProcess } from './runProcess';

runProcess(async (dependencies) => {
  const worker = await startWorker(dependencies);
  return () => worker.stop();
});
