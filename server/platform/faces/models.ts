import { readFileSync } from 'node:fs';
import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { dispose, setBackend, tensor4d } from '@tensorflow/tfjs-core';
import { crop, type Frame } from './frame';
import type { Picture } from './picture';

/** Gives the model's outputs for one part of a picture. */
export type Model = (picture: Picture, frame: Frame) => Float32Array[];

/** Loads what `scripts/setup/faceModels.mjs` wrote into the folder. */
export async function loadModels(folder: URL) {
  await setBackend('wasm');

  function load(name: string, black: -1 | 0, outputs?: string[]): Model {
    const read = (type: string) =>
      readFileSync(new URL(`${name}.${type}`, folder));
    const graph = loadGraphModelSync([
      JSON.parse(read('json').toString()),
      Uint8Array.from(read('bin')).buffer,
    ]);
    return (picture, frame) => {
      const { side } = frame;
      const input = tensor4d(crop(picture, frame, black), [1, side, side, 3]);
      const results = [graph.execute(input, outputs)].flat();
      const values = results.map(result => result.dataSync<'float32'>());
      dispose([input, ...results]);
      return values;
    };
  }

  return {
    detector: load('facemesh-detection-short', -1, ['Identity:0']),
    mesh: load('facemesh', 0, ['Identity_2:0', 'Identity_1:0']),
    embedder: load('mobilefacenet', -1),
  };
}
export type Models = Awaited<ReturnType<typeof loadModels>>;
