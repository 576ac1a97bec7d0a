import { readFileSync } from 'node:fs';
import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { setBackend, tensor4d, tidy, type Tensor } from '@tensorflow/tfjs-core';

/** Takes a square's pixels from 0 to 1, and gives the model's outputs. */
export type Model = (pixels: Float32Array) => Float32Array[];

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
    return pixels => {
      const side = Math.sqrt(pixels.length / 3);
      const scaled = pixels.map(value => black + value * (1 - black));
      return tidy(() =>
        [graph.execute(tensor4d(scaled, [1, side, side, 3]), outputs)]
          .flat()
          .map((output: Tensor) => output.dataSync<'float32'>()),
      );
    };
  }

  return {
    detector: load('facemesh-detection-short', -1, ['Identity:0']),
    mesh: load('facemesh', 0, ['Identity_2:0', 'Identity_1:0']),
    embedder: load('mobilefacenet', -1),
  };
}
export type Models = Awaited<ReturnType<typeof loadModels>>;
