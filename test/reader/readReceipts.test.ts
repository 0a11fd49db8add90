import sharp from 'sharp';
import * as v from 'valibot';
import { createPdf, lockPdf } from '../../dev/receipts/createPdf';
import { drawReceipt } from '../../dev/receipts/drawReceipt';
import { DEGRADATIONS, photographReceipt } from '../../dev/receipts/photographReceipt';
import { listSampleReceipts } from '../../dev/receipts/sampleReceipts';
import { receiptReadingSchema } from '../../domain/documents/scan';
import { createReceiptReader } from '../../functions/src/receipts/createReceiptReader';

jest.setTimeout(120_000);

const reader = createReceiptReader();
afterAll(() => reader.close());

const CAFE = `
  !^BLUE HERON CAFE
  ^14/06/2026 09:41

  2  Cappuccino|7.60
  1  Cheese Omelette|9.50
  3  Orange Juice|11.85
  ---
  !TOTAL GBP|28.95`;

const CAFE_LINES = [
  [2, 'Cappuccino', 760],
  [1, 'Cheese Omelette', 950],
  [3, 'Orange Juice', 1185],
];

function readFiles(...files) {
  return reader.read({ files, targetLanguage: 'en', tripCurrencies: [] });
}

function renderSample(name) {
  return listSampleReceipts()
    .find(sample => sample.name === name)
    .render();
}

function summarizeLines(reading) {
  return reading.lines.map(line => [line.qty, line.textOriginal, line.amount]);
}

describe('sample receipts', () => {
  test('reads and translates every field of a photo', async () => {
    const reading = await readFiles(await renderSample('berghaus.jpg'));
    expect(v.parse(receiptReadingSchema, reading)).toMatchObject({
      merchant: 'BERGHAUS ALPENBLICK',
      date: '2027-01-07',
      currency: 'CHF',
      total: 11000,
      language: 'de',
      targetLanguage: 'en',
      lines: [
        { textOriginal: 'Käsefondue', qty: 1 },
        {
          textOriginal: expect.stringMatching(/^Kaffee Cr.me$/),
          qty: 3,
          unitPrice: 480,
          amount: 1440,
          needsReview: false,
        },
        {
          textOriginal: 'Gemischter Salat',
          textTranslated: 'Mixed salad',
          qty: 2,
          unitPrice: 950,
          amount: 1900,
        },
        { textOriginal: 'Apfelstrudel m. Vanillesauce', qty: 1, amount: 1150 },
      ],
      adjustments: [{ kind: 'tip', amount: 710 }],
    });
  });

  test('reads quantity rows and a column of tax rates', async () => {
    const reading = await readFiles(await renderSample('trattoria.jpg'));
    expect(summarizeLines(reading)).toEqual([
      [4, 'Coperto', 1000],
      [2, 'Tagliatelle al ragù', 2600],
      [1, 'Risotto ai funghi', 1450],
      [1, 'Pizza margherita', 900],
      [1, 'Vino rosso della casa', 1600],
      [3, 'Tiramisù', 1800],
    ]);
  });

  test('reads the lines of two overlapping pages once', async () => {
    const reading = await readFiles(
      await renderSample('supermarket-1.jpg'),
      await renderSample('supermarket-2.jpg'),
    );
    expect(reading.lines.map(line => line.amount - line.discount)).toEqual([
      189, 449, 379, 714, 998, 187, 159, 235, 236, 299, 520,
    ]);
  });

  test('reads a digital PDF', async () => {
    const reading = await readFiles(await renderSample('bistro.pdf'));
    expect(reading).toMatchObject({
      language: 'fr',
      currency: 'EUR',
      total: 10950,
      adjustments: [],
    });
    expect(summarizeLines(reading)[0]).toEqual([2, "Soupe à l'oignon", 1900]);
  });

  test('reads Japanese', async () => {
    const reading = await readFiles(await renderSample('izakaya.jpg'));
    expect(reading).toMatchObject({ language: 'ja', currency: 'JPY', total: 8140 });
    expect(summarizeLines(reading)).toEqual([
      [4, '生ビール', 2320],
      [1, '枝豆', 380],
      [6, '焼き鳥', 1320],
      [1, '刺身盛り合わせ', 1680],
      [2, 'ラーメン', 1700],
    ]);
  });
});

describe('scripts and accents', () => {
  test('reads a name that resembles a number', async () => {
    const markup =
      '^Kvitto\n2  Öl|158,00\n1  Köttbullar|195,00\nAtt betala|353,00\n^Välkommen åter';
    const reading = await readFiles(await drawReceipt(markup));
    expect(summarizeLines(reading)[0]).toEqual([2, 'Öl', 15800]);
  });

  test.each([
    ['ko', 'korean', '영수증', '김치찌개', '비빔밥', '합계', '18,000', '9,000', '27,000'],
    ['th', 'thai', 'ใบเสร็จรับเงิน', 'ผัดไทย', 'ข้าวเหนียวมะม่วง', 'ยอดรวม', '240.00', '120.00', '360.00'],
    ['zh', 'chinese', '结账单', '糖醋排骨', '米饭', '合计', '76.00', '2.00', '78.00'],
    [
      'el',
      'mono',
      'ΑΠΟΔΕΙΞΗ ΛΙΑΝΙΚΗΣ',
      'ΣΟΥΒΛΑΚΙ',
      'ΧΩΡΙΑΤΙΚΗ ΣΑΛΑΤΑ',
      'ΣΥΝΟΛΟ',
      '7,00',
      '8,50',
      '15,50',
    ],
    [
      'pl',
      'sans',
      'PARAGON FISKALNY',
      'Gołąbki',
      'Pierogi z mięsem',
      'SUMA PLN',
      '48,00',
      '26,00',
      '74,00',
    ],
    [
      'tr',
      'sans',
      'Afiyet olsun',
      'Şiş köfte',
      'Mercimek çorbası',
      'TOPLAM',
      '640,00',
      '90,00',
      '730,00',
    ],
    [
      'vi',
      'sans',
      'HÓA ĐƠN THANH TOÁN',
      'Phở bò',
      'Cơm gà',
      'Tổng cộng',
      '110.000',
      '45.000',
      '155.000',
    ],
  ])('reads a receipt in %s', async (language, font, title, first, second, total, ...amounts) => {
    const markup = `^${title}\n\n${first}|2   ${amounts[0]}\n${second}|1   ${amounts[1]}\n---\n${total}|${amounts[2]}`;
    expect(await readFiles(await drawReceipt(markup, font))).toMatchObject({
      language,
      lines: [
        { textOriginal: first, qty: 2 },
        { textOriginal: second, qty: 1 },
      ],
    });
  });
});

describe('photos and files', () => {
  test.each([
    ...Object.entries(DEGRADATIONS),
    ['upsideDown', { rotation: 180 }],
    ['smallInFrame', { rotation: -40, frameShare: 0.3 }],
  ])('reads a photo that is %s', async (_, degradation) => {
    const photo = await photographReceipt(await drawReceipt(CAFE), degradation);
    expect(summarizeLines(await readFiles(photo))).toEqual(CAFE_LINES);
  });

  test('reads a screenshot with light text on a dark ground', async () => {
    const screenshot = await sharp(await drawReceipt(CAFE, 'sans'))
      .negate({ alpha: false })
      .toBuffer();
    expect(summarizeLines(await readFiles(screenshot))).toEqual(CAFE_LINES);
  });

  test('reads a scanned PDF with a blank second page', async () => {
    const pdf = await createPdf([await drawReceipt(CAFE), '']);
    expect(summarizeLines(await readFiles(pdf))).toEqual(CAFE_LINES);
  });

  test('serves a request that is queued behind a refused one', async () => {
    const image = await drawReceipt(CAFE);
    const results = await Promise.allSettled([
      readFiles(Buffer.from('no image')),
      readFiles(image),
    ]);
    expect(results).toMatchObject([{ status: 'rejected' }, { value: { total: 2895 } }]);
  });
});

describe('refusals', () => {
  const createPlainImage = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: '#f4f2ec' } })
      .jpeg()
      .toBuffer();
  const truncateFile = bytes => bytes.subarray(0, bytes.length / 2);

  test.each([
    ['blankPage', 'a blank image', () => createPlainImage(600, 800)],
    ['blankPage', 'an image of one pixel', () => createPlainImage(1, 1)],
    ['blankPage', 'a blank PDF', () => createPdf([''])],
    [
      'notAReceipt',
      'a photo without text',
      async () => photographReceipt(await createPlainImage(300, 400), DEGRADATIONS.onTable),
    ],
    [
      'notAReceipt',
      'a notice',
      () => drawReceipt('Dear guests,\nthe pool opens at 8\nand closes at 20.\nReception|Room 104'),
    ],
    [
      'refundReceipt',
      'a refund',
      () => drawReceipt('^Harbour Store\nJacket|-60.00\nHat|-25.00\nTotal|-85.00'),
    ],
    ['fileCorrupt', 'an empty file', async () => Buffer.alloc(0)],
    ['fileCorrupt', 'a text file', async () => Buffer.from('Total 12.00')],
    ['fileCorrupt', 'a truncated image', async () => truncateFile(await drawReceipt(CAFE))],
    ['fileCorrupt', 'a truncated PDF', async () => truncateFile(await createPdf([CAFE]))],
    ['pdfEncrypted', 'a locked PDF', async () => lockPdf(await createPdf([CAFE]))],
    ['tooManyPages', 'a PDF of 11 pages', () => createPdf(Array(11).fill(CAFE))],
    ['fileTooLarge', 'a file above 10 MB', async () => Buffer.alloc(10 * 1024 * 1024 + 1)],
    ['imageTooLarge', 'an image above 50 megapixels', () => createPlainImage(7100, 7100)],
  ])('answers %s to %s', async (code, _, createFile) => {
    await expect(readFiles(await createFile())).rejects.toMatchObject({ code });
  });

  test('counts the pages of all files together', async () => {
    const files = [await createPdf(Array(10).fill(CAFE)), await drawReceipt(CAFE)];
    await expect(readFiles(...files)).rejects.toMatchObject({ code: 'tooManyPages' });
  });
});
