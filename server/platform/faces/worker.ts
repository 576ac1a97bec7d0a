// The thread that reads faces. It is bundled into the folder that has the models.
import { getPriority, platform, setPriority } from 'node:os';
import { parentPort } from 'node:worker_threads';
import { loadModels } from './models';
import { readFace } from './readFace';

/** When cores are short, a thread that serves requests gets three times this one's share. */
const NICENESS = 5;

const models = await loadModels(new URL('.', import.meta.url));
// Only Linux sets a priority for one thread, and not for the whole process.
if (platform() === 'linux') {
  setPriority(Math.max(getPriority(), NICENESS));
}

const server = parentPort!;
server.on('message', async (jpeg: Uint8Array) =>
  server.postMessage(await readFace(models, jpeg)),
);
server.postMessage('ready');
