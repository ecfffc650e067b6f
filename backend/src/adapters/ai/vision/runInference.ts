import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { ASSETS_DIRECTORY } from '../../../paths';

export interface InputTensor {
  values: Float32Array;
  /** Batch size, channels, height and width. */
  shape: number[];
}

/** Each head has one row of logits for each image of the batch. */
type LogitsByHead = Record<'subject' | 'condition' | 'creature', Float32Array>;

let sharedWorker: Worker | undefined;
let previousRun: Promise<unknown> = Promise.resolve();

/** The worker starts on first use, and again after a failure. */
function getWorker(): Worker {
  sharedWorker ??= new Worker(join(ASSETS_DIRECTORY, 'vision/inferenceWorker.mjs'), { execArgv: [] }).once(
    'error',
    () => {
      sharedWorker = undefined;
    },
  );
  return sharedWorker;
}

async function requestLogits(input: InputTensor): Promise<LogitsByHead> {
  const worker = getWorker();
  worker.ref();
  worker.postMessage(input);
  const [logits] = await once(worker, 'message');
  // An idle worker must not keep the process alive.
  worker.unref();
  return logits as LogitsByHead;
}

/** Runs the classifier in a worker thread, one input at a time. */
export function runInference(input: InputTensor): Promise<LogitsByHead> {
  const run = previousRun.then(() => requestLogits(input));
  previousRun = Promise.allSettled([run]);
  return run;
}
