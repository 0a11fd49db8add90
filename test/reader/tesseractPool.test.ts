import { createTesseractPool } from '../../functions/src/receipts/recognition/tesseractPool';

const MODELS = ['ell', 'jpn', 'kor', 'tha', 'deu', 'fra', 'ita', 'spa'];
const BLANK_STRIP = { pixels: new Uint8Array(200 * 48).fill(255), width: 200, height: 48 };
const TIMEOUT_MS = 120_000;

const pool = createTesseractPool();

afterAll(() => pool.close());

test(
  'finishes every job when more workers are busy than the pool keeps',
  async () => {
    const jobs = MODELS.map(model =>
      pool.recognize({ model, strip: BLANK_STRIP, isRawLine: true }),
    );
    await expect(Promise.all(jobs)).resolves.toHaveLength(MODELS.length);
  },
  TIMEOUT_MS,
);
