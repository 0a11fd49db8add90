import type { GrayImage } from '../pages/grayImage';
import { createSession, toTensor } from './modelRunner';

export interface RecognizerFiles {
  /** PaddleOCR's recognizer, after `exposeFeatures`. */
  paddleBytes: Uint8Array;
  letterBytes: Uint8Array;
}

/** Each array has one row for each frame of the strip. */
export interface RecognizerOutput {
  /** Of all classes of PaddleOCR. */
  paddleProbabilities: Float32Array;
  /** The likeliest classes of the letter model. */
  letterClasses: Int32Array;
  letterProbabilities: Float32Array;
}

export type StripRecognizer = (strip: GrayImage) => Promise<RecognizerOutput>;

/** The letter model reads the features that PaddleOCR has computed, so it adds little time. */
export async function createStripRecognizer(files: RecognizerFiles): Promise<StripRecognizer> {
  const paddleSession = await createSession(files.paddleBytes, 1);
  const letterSession = await createSession(files.letterBytes, 1);
  return async strip => {
    const outputs = await paddleSession.run({ [paddleSession.inputNames[0]!]: toTensor(strip) });
    const { classes, probabilities } = await letterSession.run({ features: outputs.features! });
    return {
      paddleProbabilities: outputs[paddleSession.outputNames[0]!]!.data as Float32Array,
      letterClasses: classes!.data as Int32Array,
      letterProbabilities: probabilities!.data as Float32Array,
    };
  };
}
