import { parseMarkup } from '../../../../test/support/receiptText';

describe('receipts by country', () => {
  test('reads a Japanese convenience store receipt', () => {
    const receipt = parseMarkup(`
      ^ほしぞらマート 駅前店
      電話 03-1234-5678  レジ#2
      2026年10月3日(土) 8:15
      ^領収書
      手巻おにぎり 鮭|*150
      緑茶 500ml
        @130x 2|*260
      ボールペン|110
      小計(税抜 8%)|¥410
      消費税等(8%)|¥32
      小計(税抜10%)|¥110
      消費税等(10%)|¥11
      合 計|¥563
      (税率 8%対象|¥442)
      お預り|¥1,000
      お 釣|¥437`);
    expect(receipt).toMatchObject({
      language: 'ja',
      currency: 'JPY',
      date: '2026-10-03',
      total: 563,
      lines: [
        [1, '手巻おにぎり 鮭', 150],
        [2, '緑茶 500ml', 260],
        [1, 'ボールペン', 110],
      ],
      adjustments: [
        ['tax', 32],
        ['tax', 11],
      ],
    });
  });

  test('reads a Japanese supermarket receipt', () => {
    const receipt = parseMarkup(`
      令和8年5月9日 17:02
      外8 0012 牛乳|¥198軽
      外8 0345 たまご|¥476軽
         (2個 x 単238)
      外8 0871 豚バラ|¥500軽
         割引 20%|-100
      小計  4点|¥1,074
      外税 8%対象額|¥1,074
      外税 8%|¥85
      合計|¥1,159
      お買上点数|4点`);
    expect(receipt).toMatchObject({
      date: '2026-05-09',
      total: 1159,
      lines: [
        [1, '牛乳', 198],
        [2, 'たまご', 476],
        [1, '豚バラ', 500, 100],
      ],
      adjustments: [['tax', 85]],
    });
  });

  test('reads a Korean table of price, quantity and amount', () => {
    const receipt = parseMarkup(`
      ^[영수증]
      사업자 123-45-67890
      2026-08-14 19:22  테이블 7
      상품명|단가  수량    금액
      삼겹살|15,000    3   45,000
      소주|5,000    2   10,000
      밥|1,000    1    1,000
      과세물품가액|50,909
      부 가 세|5,091
      합 계|56,000
      신용카드|56,000`);
    expect(receipt).toMatchObject({
      language: 'ko',
      currency: 'KRW',
      total: 56000,
      lines: [
        [3, '삼겹살', 45000],
        [2, '소주', 10000],
        [1, '밥', 1000],
      ],
      adjustments: [],
    });
  });

  test('reads a Korean receipt with barcodes below the names', () => {
    const receipt = parseMarkup(`
      상품명|단가  수량    금액
      001 신라면
      8801043014809|900    5    4,500
      002 *바나나
      2100034|3,980    1    3,980
      합계|8,480`);
    expect(receipt).toMatchObject({
      lines: [
        [5, '신라면', 4500],
        [1, '바나나', 3980],
      ],
    });
  });

  test('reads a Chinese restaurant bill', () => {
    const receipt = parseMarkup(`
      ^青竹小馆
      桌号:12  人数:3
      品名|数量   单价   金额
      宫保鸡丁|1份     38     38
      米饭|3碗      2      6
      青岛啤酒|2瓶   12.5     25
      消费合计:|69
      优惠:|-5
      应付:|64
      2026-04-02 12:40`);
    expect(receipt).toMatchObject({
      language: 'zh',
      currency: 'CNY',
      total: 64,
      lines: [
        [1, '宫保鸡丁', 38],
        [3, '米饭', 6],
        [2, '青岛啤酒', 25],
      ],
      adjustments: [['discount', -5]],
    });
  });

  test('reads a Thai receipt with a Buddhist-era year', () => {
    const receipt = parseMarkup(`
      ^ใบเสร็จรับเงิน
      วันที่ 15/12/2569 19:30
      2 ผัดไทยกุ้ง|240.00
      1 ต้มยำกุ้ง|260.00
      รวม|500.00
      ค่าบริการ 10%|50.00
      ภาษีมูลค่าเพิ่ม 7%|38.50
      ยอดสุทธิ|588.50`);
    expect(receipt).toMatchObject({
      language: 'th',
      currency: 'THB',
      date: '2026-12-15',
      total: 588.5,
      lines: [
        [2, 'ผัดไทยกุ้ง', 240],
        [1, 'ต้มยำกุ้ง', 260],
      ],
      adjustments: [
        ['service', 50],
        ['tax', 38.5],
      ],
    });
  });

  test('reads a Vietnamese bill', () => {
    const receipt = parseMarkup(`
      ^HÓA ĐƠN THANH TOÁN
      Ngày: 03/11/2026  Bàn: 5
      TT Tên món|SL  Đơn giá  Thành tiền
      1  Phở bò|2   55.000     110.000
      2  Trà đá|3    5.000      15.000
      Tổng cộng:|5              125.000
      Tiền khách đưa|200.000
      Tiền thừa|75.000`);
    expect(receipt).toMatchObject({
      language: 'vi',
      currency: 'VND',
      total: 125000,
      lines: [
        [2, 'Phở bò', 110000],
        [3, 'Trà đá', 15000],
      ],
    });
  });

  test('reads an Indonesian bill', () => {
    const receipt = parseMarkup(`
      Kasir: Dewi  Meja 4
      2 Nasi Goreng|70,000
      1 Es Teh Manis|8,500
      Subtotal|78,500
      PB1 10%|7,850
      Pembulatan|-350
      Total|Rp 86,000
      Tunai|100,000`);
    expect(receipt).toMatchObject({
      language: 'id',
      currency: 'IDR',
      total: 86000,
      adjustments: [
        ['tax', 7850],
        ['rounding', -350],
      ],
    });
  });

  test('reads a Turkish fiscal receipt', () => {
    const receipt = parseMarkup(`
      TARİH: 21.07.2026
      SAAT: 13:05  FİŞ NO: 0042
      2 AD X 12,50
      AYRAN|%10     *25,00
      ADANA KEBAP|%10  *1.250,00
      EKMEK|%01      *7,50
      TOPKDV|*115,98
      TOPLAM|*1.282,50
      NAKİT|*1.282,50`);
    expect(receipt).toMatchObject({
      language: 'tr',
      currency: 'TRY',
      total: 1282.5,
      lines: [
        [2, 'AYRAN', 25],
        [1, 'ADANA KEBAP', 1250],
        [1, 'EKMEK', 7.5],
      ],
      adjustments: [],
    });
  });

  test('reads a Hungarian fiscal receipt', () => {
    const receipt = parseMarkup(`
      ADÓSZÁM: 12345678-2-41
      ^NYUGTA
      GULYÁSLEVES|2 490 B00
      2 DB X 1 190 Ft/DB
      CSAPOLT SÖR|2 380 C00
      KÁVÉ|790 C00
      SZERVIZDÍJ|566 C00
      ÖSSZESEN:|6 226 Ft
      BANKKÁRTYA|6 226 Ft
      2026.06.12.|20:14`);
    expect(receipt).toMatchObject({
      language: 'hu',
      currency: 'HUF',
      date: '2026-06-12',
      total: 6226,
      lines: [
        [1, 'GULYÁSLEVES', 2490],
        [2, 'CSAPOLT SÖR', 2380],
        [1, 'KÁVÉ', 790],
      ],
      adjustments: [['service', 566]],
    });
  });

  test('reads a Hungarian receipt with tax codes before the names', () => {
    const receipt = parseMarkup(`
      ^NYUGTA
      C00 TEJFÖL 20%|459
      B00 KENYÉR|1 099
      ÖSSZESEN:|1 558 Ft`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'TEJFÖL 20%', 459],
        [1, 'KENYÉR', 1099],
      ],
    });
  });

  test('reads a Portuguese supermarket receipt', () => {
    const receipt = parseMarkup(`
      Fatura Simplificada FS 012/3456
      IVA DESCRICAO|VALOR
      Padaria:
      (A) PAO DE MISTURA|1,29
      Bebidas:
      (C) VINHO TINTO
            2 X 3,99|7,98
          Poupança Imediata|(1,00)
      TOTAL A PAGAR|8,27
      Multibanco|8,27`);
    expect(receipt).toMatchObject({
      language: 'pt',
      currency: 'EUR',
      lines: [
        [1, 'PAO DE MISTURA', 1.29],
        [2, 'VINHO TINTO', 7.98, 1],
      ],
    });
  });

  test('reads a Portuguese bill with tax rates before the names', () => {
    const receipt = parseMarkup(`
      Contribuinte: Consumidor final
      Qtd IVA Artigo|Total
      2  13% Bacalhau à Brás|€ 25,00
      1  23% Imperial|€ 1,80
      Total|€ 26,80`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Bacalhau à Brás', 25],
        [1, 'Imperial', 1.8],
      ],
    });
  });

  test('reads a Brazilian NFC-e', () => {
    const receipt = parseMarkup(`
      CNPJ: 12.345.678/0001-90
      # CÓDIGO DESCRIÇÃO QTD UN VL UNIT VL TOTAL
      001 7891000100103 LEITE INTEGRAL 1L
            3 UN X 4,99|14,97
      002 000245 PAO FRANCES
            0,350 KG X 15,90|5,57
      003 78912 GUARANA 2L 1UN T18|8,49
      QTD. TOTAL DE ITENS|3
      VALOR TOTAL R$|29,03
      Cartão de Débito|29,03
      Tributos Totais Incidentes|4,12`);
    expect(receipt).toMatchObject({
      currency: 'BRL',
      total: 29.03,
      lines: [
        [3, 'LEITE INTEGRAL 1L', 14.97],
        [1, 'PAO FRANCES', 5.57],
        [1, 'GUARANA 2L', 8.49],
      ],
    });
  });

  test('reads a Swiss bill', () => {
    const receipt = parseMarkup(`
      Rech.Nr. 4572|30.07.2026/13:29
      2xLatte Macchiato à 4.50 CHF|9.00
      1xChässpätzli     à 18.50 CHF|18.50
      Total :|CHF 27.50
      Incl. 8.1% MwSt 27.50 CHF:|2.06
      Entspricht in Euro|29.10 EUR`);
    expect(receipt).toMatchObject({
      currency: 'CHF',
      date: '2026-07-30',
      total: 27.5,
      lines: [
        [2, 'Latte Macchiato', 9],
        [1, 'Chässpätzli', 18.5],
      ],
    });
  });

  test('reads a Greek fiscal receipt with a column of rates', () => {
    const receipt = parseMarkup(`
      ΑΠΟΔΕΙΞΗ ΛΙΑΝΙΚΗΣ
      2,000 X 3,50
      ΜΠΥΡΑ|7,00  24,00%
      ΧΩΡΙΑΤΙΚΗ|8,50  13,00%
      ΣΥΝΟΛΟ|€ 15,50
      ΜΕΤΡΗΤΑ|15,50`);
    expect(receipt).toMatchObject({
      language: 'el',
      currency: 'EUR',
      lines: [
        [2, 'ΜΠΥΡΑ', 7],
        [1, 'ΧΩΡΙΑΤΙΚΗ', 8.5],
      ],
    });
  });

  test('reads Greek rates whose percent sign is misread', () => {
    const receipt = parseMarkup(`
      ΜΠΥΡΑ|7,00 24,00x
      ΧΩΡΙΑΤΙΚΗ|8,50 13,008
      ΣΥΝΟΛΟ|15,50`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'ΜΠΥΡΑ', 7],
        [1, 'ΧΩΡΙΑΤΙΚΗ', 8.5],
      ],
    });
  });

  test('reads an Italian commercial document', () => {
    const receipt = parseMarkup(`
      ^DOCUMENTO COMMERCIALE
      DESCRIZIONE|IVA   Prezzo(€)
      2 X 2,00
      Coperto|10,00%      4,00
      Lasagne|10,00%     12,00
      SUBTOTALE|16,00
      TOTALE COMPLESSIVO|16,00
      di cui IVA|1,45
      Pagamento contante|20,00
      Resto|4,00`);
    expect(receipt).toMatchObject({
      language: 'it',
      total: 16,
      lines: [
        [2, 'Coperto', 4],
        [1, 'Lasagne', 12],
      ],
      adjustments: [],
    });
  });

  test('reads a Swedish receipt', () => {
    const receipt = parseMarkup(`
      Kvitto 4411|2026-02-03 17:45
      Kanelbulle   2st*14,90|29,80
      Mjölk 1,5l|18,50
      Öresavrundning|-0,30
      Att betala|48,00
      Moms%   Moms    Netto|Brutto
      12,00   5,18    43,12|48,30`);
    expect(receipt).toMatchObject({
      language: 'sv',
      currency: 'SEK',
      total: 48,
      lines: [
        [2, 'Kanelbulle', 29.8],
        [1, 'Mjölk 1,5l', 18.5],
      ],
    });
  });

  test('reads a Norwegian receipt', () => {
    const receipt = parseMarkup(`
      Salgskvittering
      Org.nr 987 654 321 MVA
      KNEKKEBRØD|15%    32,90
      BRUNOST|15%    64,50
      Sum 2 varer|97,40
      Bank|97,40`);
    expect(receipt).toMatchObject({
      language: 'no',
      currency: 'NOK',
      total: 97.4,
      lines: [
        [1, 'KNEKKEBRØD', 32.9],
        [1, 'BRUNOST', 64.5],
      ],
    });
  });

  test('reads a Polish fiscal receipt', () => {
    const receipt = parseMarkup(`
      ^PARAGON FISKALNY
      Pierogi ruskie|2 x24,00 48,00B
      Piwo 0,5l|1szt. x14,00 14,00A
      SPRZEDAŻ OPODATKOWANA A|14,00
      PTU A 23,00%|2,62
      SUMA PTU|6,18
      SUMA PLN|62,00`);
    expect(receipt).toMatchObject({
      language: 'pl',
      currency: 'PLN',
      lines: [
        [2, 'Pierogi ruskie', 48],
        [1, 'Piwo 0,5l', 14],
      ],
      adjustments: [],
    });
  });

  test('reads a Kuwaiti receipt with three decimals', () => {
    const receipt = parseMarkup(`
      ^Salmiya, Kuwait
      2 Shawarma|2.500
      1 Tea|0.750
      Total KD|3.250`);
    expect(receipt).toMatchObject({
      currency: 'KWD',
      total: 3.25,
      lines: [
        [2, 'Shawarma', 2.5],
        [1, 'Tea', 0.75],
      ],
    });
  });
});
