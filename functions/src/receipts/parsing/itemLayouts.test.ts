import { parseMarkup } from '../../../../test/support/receiptText';

describe('quantities', () => {
  test('reads a quantity before the name', () => {
    const receipt = parseMarkup(`
      2 Burger|24.00
      1 Fries|4.50
      Total|28.50`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Burger', 24],
        [1, 'Fries', 4.5],
      ],
    });
  });

  test('reads a quantity after the name', () => {
    const receipt = parseMarkup(`
      Burger|2   24.00
      Fries|1    4.50
      Total|28.50`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Burger', 24],
        [1, 'Fries', 4.5],
      ],
    });
  });

  test('reads a quantity with a multiplication sign', () => {
    const receipt = parseMarkup(`
      2x Burger|24.00
      Lemonade x3|10.50
      Fries|4.50
      Total|39.00`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Burger', 24],
        [3, 'Lemonade', 10.5],
        [1, 'Fries', 4.5],
      ],
    });
  });

  test('reads a quantity on its own row above the name', () => {
    const receipt = parseMarkup(`
      2 x 4,50
      Pils|9,00
      3 x 3,00
      Wasser|9,00
      Brezel|2,00
      Summe|20,00`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Pils', 9],
        [3, 'Wasser', 9],
        [1, 'Brezel', 2],
      ],
    });
  });

  test('reads a quantity on its own row below the name', () => {
    const receipt = parseMarkup(`
      Pils|9,00 A
        2 Stk x 4,50
      Wasser|9,00 A
        3 Stk x 3,00
      Brezel|2,00 B
      Summe|20,00`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Pils', 9],
        [3, 'Wasser', 9],
        [1, 'Brezel', 2],
      ],
    });
  });

  test('reads figures on the row below the name', () => {
    const receipt = parseMarkup(`
      Fish soup
        2 x 6.50|13.00
      Bread
        1 x 2.00|2.00
      Total|15.00`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Fish soup', 13],
        [1, 'Bread', 2],
      ],
    });
  });

  test('reads figures on the row above the name', () => {
    const receipt = parseMarkup(`
      2 x 4006381333931|13.00
      Fish soup
      1 x 4006381333948|2.00
      Bread
      Total|15.00`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Fish soup', 13],
        [1, 'Bread', 2],
      ],
    });
  });

  test('reads a quantity and a unit price in parentheses', () => {
    const receipt = parseMarkup(`
      Iced Tea (2 @2.50)|5.00
      Nachos|9.00
      Total|14.00`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Iced Tea', 5],
        [1, 'Nachos', 9],
      ],
    });
  });

  test('reads a unit price between the quantity and the name', () => {
    const receipt = parseMarkup(`
      2   2,50  Caña|5,00
      1  12,00  Pulpo|12,00
      Total|17,00`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Caña', 5],
        [1, 'Pulpo', 12],
      ],
    });
  });

  test('tells the quantity column from the price column by the other rows', () => {
    const receipt = parseMarkup(`
      Pivo|1,00   3,50    3,50
      Kava|4,00   2,00    8,00
      Ukupno|11,50`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Pivo', 3.5],
        [4, 'Kava', 8],
      ],
    });
  });

  test('derives a missing quantity from the unit price', () => {
    const receipt = parseMarkup(`
      Espresso|2.20    6.60
      Cake|4.00    4.00
      Total|10.60`);
    expect(receipt).toMatchObject({
      lines: [
        [3, 'Espresso', 6.6],
        [1, 'Cake', 4],
      ],
    });
  });

  test('computes an illegible amount from its quantity and unit price', () => {
    const receipt = parseMarkup(`
      Piwo|2 x11,00 2? 00A
      Zupa|1 x15,00 15,00B
      SUMA PLN|37,00`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Piwo', 22],
        [1, 'Zupa', 15],
      ],
    });
  });

  test('reads a quantity whose at sign was read as a digit', () => {
    const receipt = parseMarkup(`
      Beans|2.97
        30  0.99
      Milk|1.50
      Total|4.47`);
    expect(receipt).toMatchObject({
      lines: [
        [3, 'Beans', 2.97],
        [1, 'Milk', 1.5],
      ],
    });
  });

  test('multiplies when the till prints unit prices only', () => {
    const receipt = parseMarkup(`
      2 x Burger|12.00
      3 x Cola|3.00
      1 x Fries|4.50
      Total|37.50`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Burger', 24],
        [3, 'Cola', 9],
        [1, 'Fries', 4.5],
      ],
    });
  });

  test('keeps an amount that the quantity does not divide', () => {
    const receipt = parseMarkup(`
      3 Tacos|10.00
      1 Cola|3.00
      2 Beer|9.00
      Total|22.00`);
    expect(receipt).toMatchObject({
      lines: [
        [3, 'Tacos', 10],
        [1, 'Cola', 3],
        [2, 'Beer', 9],
      ],
    });
  });

  test('counts weighed goods as one unit', () => {
    const receipt = parseMarkup(`
      Bananen|1,05 B
        0,350 kg x 2,99 EUR/kg
      Kartoffeln
        2,000 kg x 1,50|3,00 B
      Summe|4,05`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Bananen', 1.05],
        [1, 'Kartoffeln', 3],
      ],
    });
  });

  test('does not take line numbers for quantities', () => {
    const receipt = parseMarkup(`
      1 Rice|6.00
      2 Noodles|6.00
      3 Soup|6.00
      4 Tea|2.00
      Total|20.00`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Rice', 6],
        [1, 'Noodles', 6],
        [1, 'Soup', 6],
        [1, 'Tea', 2],
      ],
    });
  });

  test('does not take menu numbers for quantities', () => {
    const receipt = parseMarkup(`
      45 Pad Thai|12.50
      112 Green Curry|13.90
      Total|26.40`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Pad Thai', 12.5],
        [1, 'Green Curry', 13.9],
      ],
    });
  });

  test('reads a lone 7 as 1 when the amount is no multiple of seven', () => {
    const receipt = parseMarkup(`
      2 Rice|3.00
      7 Horchata|2.99
      Total|5.99`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Rice', 3],
        [1, 'Horchata', 2.99],
      ],
    });
  });
});

describe('names', () => {
  test('joins a wrapped name whose amount is on its last row', () => {
    const receipt = parseMarkup(`
      1 Apfelstrudel m.
        Vanillesauce|11.50
      2 Kaffee|9.00
      Total|20.50`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Apfelstrudel m. Vanillesauce', 11.5],
        [2, 'Kaffee', 9],
      ],
    });
  });

  test('joins a wrapped name whose amount is on its first row', () => {
    const receipt = parseMarkup(`
      1 Slow roasted shoulder|21.00
        of lamb
      1 Tea|3.00
      Total|24.00`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Slow roasted shoulder of lamb', 21],
        [1, 'Tea', 3],
      ],
    });
  });

  test('leaves out modifiers without a price', () => {
    const receipt = parseMarkup(`
      1 Ribeye Steak|29.00
          Medium rare
          No onions|0.00
      1 Cola|3.00
      Total|32.00`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Ribeye Steak', 29],
        [1, 'Cola', 3],
      ],
    });
  });

  test('keeps a priced modifier as a line', () => {
    const receipt = parseMarkup(`
      Burger|10.00
        + Bacon|1.50
      Total|11.50`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Burger', 10],
        [1, '+ Bacon', 1.5],
      ],
    });
  });

  test("leaves out a modifier whose price is inside its item's amount", () => {
    const receipt = parseMarkup(`
      1 Burger|11.50
          + Bacon  1.50
      1 Latte|4.50
          Oat milk (0.50)
      Total|16.00`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Burger', 11.5],
        [1, 'Latte', 4.5],
      ],
    });
  });

  test('removes article numbers, tax letters and rates', () => {
    const receipt = parseMarkup(`
      4006381333931 Milk|1.19 A
      Bread 007874235186|2.49 B
      Wine|19%   6.99 1
      Total|10.67`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Milk', 1.19],
        [1, 'Bread', 2.49],
        [1, 'Wine', 6.99],
      ],
    });
  });

  test('keeps sizes and numbers that belong to a name', () => {
    const receipt = parseMarkup(`
      1 Cola 0,33|3,20
      2 0,5l Weizen|9,00
      1 Pizza 4 Formaggi|11,00
      1 7up|3,00
      Summe|26,20`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Cola 0,33', 3.2],
        [2, '0,5l Weizen', 9],
        [1, 'Pizza 4 Formaggi', 11],
        [1, '7up', 3],
      ],
    });
  });

  test('keeps items whose names hold keywords', () => {
    const receipt = parseMarkup(`
      Total Greek Yogurt|2.50
      Sirloin Tips|18.00
      Birthday Card|3.00
      Table Water|1.00
      Total|24.50`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Total Greek Yogurt', 2.5],
        [1, 'Sirloin Tips', 18],
        [1, 'Birthday Card', 3],
        [1, 'Table Water', 1],
      ],
    });
  });

  test('leaves out sums by category', () => {
    const receipt = parseMarkup(`
      1 Burger|14.00
      1 Nachos|9.00
      2 Lager|12.00
      Food|23.00
      Liquor|12.00
      Tax|2.45
      Total|37.45`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Burger', 14],
        [1, 'Nachos', 9],
        [2, 'Lager', 12],
      ],
      isBalanced: true,
    });
  });

  test('leaves out words that lie beside the receipt', () => {
    const receipt = parseMarkup(`
               Tea      3.00
               Cake     4.00     Desserts
      Pasta    Soup     6.00
               Wine     7.00
               Total   20.00`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Tea', 3],
        [1, 'Cake', 4],
        [1, 'Soup', 6],
        [1, 'Wine', 7],
      ],
    });
  });

  test('reads an amount before a tax letter and an asterisk', () => {
    const receipt = parseMarkup(`
      Wasser|0,59 A
      Pfand|0,25 A *
      Summe|0,84`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Wasser', 0.59],
        [1, 'Pfand', 0.25],
      ],
    });
  });

  test('leaves out headings and the sums of courses', () => {
    const receipt = parseMarkup(`
      FOOD
      Soup|6.00
      Pasta|12.00
      Subtotal|18.00
      DRINKS
      Wine|7.00
      Water|2.00
      Subtotal|9.00
      Total|27.00`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Soup', 6],
        [1, 'Pasta', 12],
        [1, 'Wine', 7],
        [1, 'Water', 2],
      ],
      adjustments: [],
      total: 27,
    });
  });
});
