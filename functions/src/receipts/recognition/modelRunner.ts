import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { GrayImage } from '../pages/grayImage';

/** Runs a model on `image` and resolves to its output tensor. */
export type ModelRunner = (image: GrayImage) => Promise<Float32Array>;

const CHANNEL_COUNT = 3;

/** Scales `image` to [-1, 1] and repeats it over the color channels. */
export function toTensor({ pixels, width, height }: GrayImage): Tensor {
  const input = new Float32Array(CHANNEL_COUNT * pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    input[index] = pixels[index]! / 127.5 - 1;
  }
  for (let channel = 1; channel < CHANNEL_COUNT; channel++) {
    input.copyWithin(channel * pixels.length, 0, pixels.length);
  }
  return new Tensor('float32', input, [1, CHANNEL_COUNT, height, width]);
}

/** The session blocks the calling thread while the model runs. */
export function createSession(
  modelBytes: Uint8Array,
  threadCount: number,
): Promise<InferenceSession> {
  return InferenceSession.create(modelBytes, {
    intraOpNumThreads: threadCount,
    // Input shapes differ on every run, so a cached memory pattern is never reused.
    enableMemPattern: false,
    logSeverityLevel: 3,
    // Idle threads must not spin: other workers run on the same cores.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}

export async function createModelRunner(
  modelBytes: Uint8Array,
  threadCount: number,
): Promise<ModelRunner> {
  const session = await createSession(modelBytes, threadCount);
  return async image => {
    const outputs = await session.run({ [session.inputNames[0]!]: toTensor(image) });
    return outputs[session.outputNames[0]!]!.data as Float32Array;
  };
}
