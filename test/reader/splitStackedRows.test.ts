import sharp from 'sharp';
import { drawReceipt } from '../../dev/receipts/drawReceipt';
import { toGrayImage } from '../../functions/src/receipts/pages/grayImage';
import { joinGlyphs } from '../../functions/src/receipts/recognition/glyph';
import { loadRecognitionModels } from '../../functions/src/receipts/recognition/recognitionModels';
import { recognizeSpans } from '../../functions/src/receipts/recognition/recognizeGlyphs';
import { splitStackedRows } from '../../functions/src/receipts/recognition/splitStackedRows';

jest.setTimeout(60_000);

/** In pixels. The digits are 21 high. */
const ROW_HEIGHT = 23;
const LINE_HEIGHT = 26;
const MARGIN = 4;

let models;

beforeAll(async () => {
  models = await loadRecognitionModels();
});
afterAll(() => models.close());

/** Reads `markup`, enlarged by `scale`, as if the detector had boxed all of it as one line. */
async function readAsOneRegion(markup, scale) {
  const trimmed = await sharp(await drawReceipt(markup, 'mono', ROW_HEIGHT))
    .trim()
    .toBuffer();
  const { width } = await sharp(trimmed).metadata();
  const margins = { top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: 'white' };
  const image = await toGrayImage(
    sharp(trimmed)
      .removeAlpha()
      .resize(width * scale)
      .extend(margins),
  );
  const centerLine = [{ x: 0, y: image.height / 2 }];
  const [span] = await recognizeSpans(models, image, [
    { left: 0, right: image.width, height: image.height, centerLine },
  ]);
  const spans = await splitStackedRows(models, image, span, LINE_HEIGHT);
  return spans.map(({ glyphs }) => joinGlyphs(glyphs));
}

test('reads amounts whose rows touch one by one', async () => {
  expect(await readAsOneRegion('23.80\n14.95\n61.47', 1)).toEqual(['23.80', '14.95', '61.47']);
});

test('leaves an amount in large type whole', async () => {
  expect(await readAsOneRegion('53.60', 2)).toEqual(['53.60']);
});
