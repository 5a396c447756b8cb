// Node 20 does not apply the parent's TypeScript loader to worker threads, so each worker registers it.
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();
const { createTaskHandler } = await import(workerData.moduleUrl);

export default await createTaskHandler(workerData.sharedData);
