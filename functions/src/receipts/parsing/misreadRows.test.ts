import { parseMarkup, parseRows, toRows } from '../../../../test/support/receiptText';

describe('an amount column that curled paper has shifted', () => {
  const EXPECTED_LINES = [
    [1, 'Bread', 2.4],
    [1, 'Butter', 3.1],
    [1, 'Apples', 1.8],
  ];

  test('is moved down by one row', () => {
    const receipt = parseMarkup(`
      |2.40
      Bread|3.10
      Butter|1.80
      Apples|7.30
      Total|7.30
      Card`);
    expect(receipt.lines).toEqual(EXPECTED_LINES);
  });

  test('is moved up by one row', () => {
    const receipt = parseMarkup(`
      Bread
      Butter|2.40
      Apples|3.10
      Total|1.80
      Card|7.30
      |7.30`);
    expect(receipt.lines).toEqual(EXPECTED_LINES);
  });
});

describe('a misread mark beside an amount', () => {
  test('reads an item with a stray minus, and marks it for review', () => {
    const markup = `
      Ham|4.20-
      Cheese|3.10
      Total|7.30`;
    expect(parseRows(toRows(markup)).lines[0]).toMatchObject({ amount: 4200, needsReview: true });
  });

  test('drops a tax letter that was read as a third decimal', () => {
    const receipt = parseMarkup(`
      PARAGON FISKALNY
      Chleb|1 x5,49 5,49C
      Lody|x12,99 12,990
      Woda|2 x2,10 4,20A
      SUMA PLN|22,68`);
    expect(receipt.lines[1]).toEqual([1, 'Lody', 12.99]);
  });

  test('drops a currency sign that was read as a digit', () => {
    const receipt = parseMarkup(`
      Noodles|$120.00
      Iced Tea|$45.00
      Total|8165.00`);
    expect(receipt.total).toBe(165);
  });

  test('keeps every digit on a receipt without currency signs', () => {
    const receipt = parseMarkup(`
      Noodles|120.00
      Iced Tea|45.00
      Total|8165.00`);
    expect(receipt).toMatchObject({ total: 8165, isBalanced: false });
  });

  test('skips a rate whose percent sign was read as 8', () => {
    const receipt = parseMarkup(`
      Burger|6,90 138
      Beer|2,20 248
      Total|9,10`);
    expect(receipt.lines.map(line => line[2])).toEqual([6.9, 2.2]);
  });

  test('takes a column of rates without percent signs for no quantity', () => {
    const receipt = parseMarkup(`
      Pizza      10|6,00
      Bibita     10|2,50
      TOTALE COMPLESSIVO|8,50`);
    expect(receipt.lines.map(line => line[0])).toEqual([1, 1]);
  });

  test('keeps a column of counts when a group has six of everything', () => {
    const receipt = parseMarkup(`
      Menu      6|90,00
      Birra     6|24,00
      TOTALE COMPLESSIVO|114,00`);
    expect(receipt.lines.map(line => line[0])).toEqual([6, 6]);
  });

  test('joins the digits of double-width type', () => {
    const receipt = parseMarkup(`
      おにぎり|¥130
      お茶|¥1,200
      合計|¥1, 3 3 0`);
    expect(receipt.total).toBe(1330);
  });

  test('keeps the currency of the language when an asterisk was read as a yen sign', () => {
    const receipt = parseMarkup(`
      FİŞ NO 12
      AYRAN|*30,75
      TOPKDV|¥1,53
      TOPLAM|¥30,75`);
    expect(receipt.currency).toBe('TRY');
  });
});

test('matches a Thai keyword whose letters were read as their look-alikes', () => {
  const receipt = parseMarkup(`
    ใบเสร็จรับเงิน
    ข้าวผัด|60.00
    ยอตอุทยิ|75.00`);
  expect(receipt.total).toBe(75);
});

test('matches a keyword whose V was read as U', () => {
  const receipt = parseMarkup(`
    Lunch|20.00
    UAT|4.00
    Total|24.00`);
  expect(receipt.adjustments).toEqual([['tax', 4]]);
});

test.each(['8:69', '$8 69', '$869'])('reads "%s" as 8.69 where that adds up', amountText => {
  const receipt = parseMarkup(`Burger|$12.00\nSalad|${amountText}\nFries|$3.00\nTotal|$23.69`);
  expect(receipt.lines[1]).toEqual([1, 'Salad', 8.69]);
});

test('leaves out the words of a menu beyond the edge of the paper', () => {
  const itemRows = Array(15).fill('              1  Soup|2.00');
  const markup = ['COFFEE        2  Cider|6.00', ...itemRows, '              Total|36.00'].join(
    '\n',
  );
  expect(parseMarkup(markup).lines[0]).toEqual([2, 'Cider', 6]);
});

test('reads amounts that tax rates push far to the left of the sums', () => {
  const receipt = parseMarkup(
    'Bread|2,00 13,00%\nSalad|8,50 13,00%\nLager Beer Bottle 4,00 24,00%\nTotal|14,50\nCash|14,50',
  );
  expect(receipt).toMatchObject({ lines: { length: 3 }, isBalanced: true });
});

test('ignores a dot before an amount that has its own separator', () => {
  const receipt = parseMarkup('Teh|4.000\nNasi|.12.000\nTotal|16.000');
  expect(receipt.lines.at(-1)).toEqual([1, 'Nasi', 12000]);
});

test('reads an amount before the Japanese mark for goods excluded from discounts', () => {
  const receipt = parseMarkup('領収書\nたまご|278\nポリ袋|3除\n合計|¥281\nお預り|¥300');
  expect(receipt.lines.at(-1)).toEqual([1, 'ポリ袋', 3]);
});
