import { createInferencePool } from '../../functions/src/receipts/recognition/inferencePool';
import { readRecognizerFiles } from '../../functions/src/receipts/recognition/recognitionModels';

jest.setTimeout(60_000);

const CLASS_COUNT = 6625;
const FRAME_WIDTH = 8;

let pool;

beforeAll(async () => {
  pool = createInferencePool(await readRecognizerFiles(), 2);
});
afterAll(() => pool.close());

function createStrip(frameCount, height = 48) {
  const width = frameCount * FRAME_WIDTH;
  return { pixels: new Uint8Array(width * height), width, height };
}

test('answers each of several concurrent inputs with its own output', async () => {
  const frameCounts = [40, 4, 6, 20, 8];
  const outputs = await Promise.all(
    frameCounts.map(count => pool.recognizeStrip(createStrip(count))),
  );
  expect(outputs.map(output => output.paddleProbabilities.length / CLASS_COUNT)).toEqual(
    frameCounts,
  );
});

test('replaces the threads that invalid inputs have ended', async () => {
  const invalidStrip = { ...createStrip(4), height: 1 };
  const results = await Promise.allSettled([invalidStrip, invalidStrip].map(pool.recognizeStrip));
  expect(results.map(result => result.status)).toEqual(['rejected', 'rejected']);
  const { paddleProbabilities } = await pool.recognizeStrip(createStrip(4));
  expect(paddleProbabilities).toHaveLength(4 * CLASS_COUNT);
});
