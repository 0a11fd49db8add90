import sharp from 'sharp';
import { drawReceipt } from '../../dev/receipts/drawReceipt';
import { DEGRADATIONS, photographReceipt } from '../../dev/receipts/photographReceipt';
import { createReceiptReader } from '../../functions/src/receipts/createReceiptReader';

jest.setTimeout(120_000);

const reader = createReceiptReader();
afterAll(() => reader.close());

async function readImage(image) {
  const reading = await reader.read({ files: [image], targetLanguage: 'en', tripCurrencies: [] });
  return { ...reading, names: reading.lines.map(line => line.textOriginal) };
}

async function readPhoto(markup, font) {
  return readImage(await photographReceipt(await drawReceipt(markup, font), DEGRADATIONS.onTable));
}

test('reads the Thai names of a receipt whose other words are English', async () => {
  const markup = `
    ^Riverside Kitchen
    Table 4|12/03/2026
    1  ต้มข่าไก่|160.00
    2  Singha Beer|180.00
    1  ข้าวผัดปู|120.00
    1  ชาเย็น|45.00
    ---
    Total|505.00
    Cash|600.00
    ^Thank you, please come again`;
  expect(await readPhoto(markup, 'thai')).toMatchObject({
    language: 'th',
    names: ['ต้มข่าไก่', 'Singha Beer', 'ข้าวผัดปู', 'ชาเย็น'],
  });
});

test('reads Greek and Latin names on one receipt, each in its alphabet', async () => {
  const markup = `
    ^ΚΑΦΕ ΑΚΤΗ
    ΤΟΣΤ|2,50
    Χωριάτικη σαλάτα|8,50
    ΜΠΥΡΑ AMSTEL|4,00
    CLUB SANDWICH|7,00
    ΨΩΜΙ|1,00
    ---
    ΣΥΝΟΛΟ|23,00`;
  expect(await readPhoto(markup, 'mono')).toMatchObject({
    names: ['ΤΟΣΤ', 'Χωριάτικη σαλάτα', 'ΜΠΥΡΑ AMSTEL', 'CLUB SANDWICH', 'ΨΩΜΙ'],
  });
});

test('reads the Latin letters in a Korean name', async () => {
  const markup =
    '^영수증\n삼겹살 200g|15,000\n된장찌개|8,000\n생맥주 500cc|4,500\n---\n합계|27,500';
  expect(await readPhoto(markup, 'korean')).toMatchObject({
    names: ['삼겹살 200g', '된장찌개', '생맥주 500cc'],
  });
});

test('reads both rows of a wrapped name in katakana', async () => {
  const markup = `
    ^領収書
    生ビール|¥600
    スモークサーモンとクリームチーズのサンド
    イッチ
    |¥1,200
    枝豆|¥400
    ---
    合計|¥2,200`;
  const { names } = await readPhoto(markup, 'japanese');
  expect(names[1]).toMatch(/^スモークサーモン.*イッチ$/);
});

test('reads traditional Chinese', async () => {
  const markup = `
    單號: 1042|人數: 2
    電話: 2555 0142
    蝦仁炒飯|$68.0
    鮮蝦湯|$42.0
    凍檸檬茶|$22.0
    ---
    總計|$132.0
    現金|$200.0`;
  // The Japanese font has these traditional forms, and the Chinese one does not.
  expect(await readPhoto(markup, 'japanese')).toMatchObject({
    language: 'zh',
    names: ['蝦仁炒飯', '鮮蝦湯', '凍檸檬茶'],
  });
});

test('takes a blurred English receipt for no other script', async () => {
  const markup =
    '^HARBOUR GRILL\nMushroom soup|6.50\nSalmon burger|14.00\nOnion rings|4.50\nTotal|25.00';
  const image = await sharp(await drawReceipt(markup, 'sans'))
    .blur(3.2)
    .toBuffer();
  const { language } = await readImage(image);
  expect(['el', 'ja', 'ko', 'th']).not.toContain(language);
});

test('turns over a receipt whose amounts are digits both ways up', async () => {
  const markup = `^영수증\n${'불고기버거|9,900\n'.repeat(8)}---\n합계|79,200`;
  const photo = await photographReceipt(await drawReceipt(markup, 'korean'), { rotation: 180 });
  expect(await readImage(photo)).toMatchObject({ total: 79200 });
});
