import { createPdf } from './createPdf';
import { drawReceipt } from './drawReceipt';
import type { FontName } from './fonts';
import { photographReceipt } from './photographReceipt';

export interface SampleReceipt {
  /** A file name. */
  name: string;
  title: string;
  mime: string;
  render(): Promise<Buffer>;
}

// Every merchant is invented.
const BERGHAUS = `
  !^BERGHAUS ALPENBLICK
  ^07.01.2027 13:42

  1 Käsefondue|58.00
  3 Kaffee Crème|14.40
  2 Gemischter Salat|19.00
  1 Apfelstrudel m.
    Vanillesauce|11.50
  Trinkgeld|7.10
  ---
  !TOTAL CHF|110.00`;

const TRATTORIA = `
  !^TRATTORIA DEL FICO STORTO
  ^Via dei Limoni 12, Bologna

  ^DOCUMENTO COMMERCIALE
  ^di vendita o prestazione

  DESCRIZIONE|IVA  Prezzo(€)
  4 x 2,50
  Coperto|10%      10,00
  2 x 13,00
  Tagliatelle al ragù|10%      26,00
  Risotto ai funghi|10%      14,50
  Pizza margherita|10%       9,00
  Vino rosso della casa|10%      16,00
  3 x 6,00
  Tiramisù|10%      18,00
  ---
  !TOTALE COMPLESSIVO|93,50
  di cui IVA|8,50
  Pagamento elettronico|93,50

  ^05-01-2027 21:18
  ^Grazie e arrivederci`;

const SUPERMARKET_TOP = `
  !^SUPERMERCADO MARÉ ALTA
  ^Rua das Gaivotas 8, Lisboa
  ^Fatura simplificada
  ^14-09-2026 18:05

  Pão de centeio|1,89
  Queijo de cabra|4,49
  Presunto fatiado|3,79
  Cerveja|7,14
    6 x 1,19
  Vinho verde|9,98
    2 x 4,99`;

const SUPERMARKET_OVERLAP = `
  Tomate|1,87
    0,750 kg x 2,49
  Azeitonas pretas|1,59
  Sardinhas em azeite|2,35`;

const SUPERMARKET_BOTTOM = `
  Água com gás|2,36
    4 x 0,59
  Café moído|3,99
    Desconto|-1,00
  Pastel de nata|5,20
    8 x 0,65
  ---
  !TOTAL A PAGAR|43,65 €
  Multibanco|43,65

  ^IVA incluído
  ^Obrigado e volte sempre`;

const IZAKAYA = `
  !^居酒屋 月うさぎ
  ^東京都台東区花川町3-8-2
  ^領収書
  2026年11月21日 20:47

  生ビール|4点   ¥2,320
  枝豆|1点     ¥380
  焼き鳥|6点   ¥1,320
  刺身盛り合わせ|1点   ¥1,680
  ラーメン|2点   ¥1,700
  ---
  小計|¥7,400
  消費税 10%|¥740
  !合計|¥8,140
  お預り|¥10,000
  お釣り|¥1,860

  ^ありがとうございました`;

const BISTRO = `
  !^BISTROT DES TROIS LANTERNES
  ^18 rue des Tilleuls, Annecy

  Facture 2027-0114|03/01/2027

  Désignation|Qté    Prix   Montant
  ---
  Soupe à l'oignon|2    9,50     19,00
  Confit de canard|1   22,00     22,00
  Moules frites|2   18,50     37,00
  Tarte aux pommes|3    7,50     22,50
  Eau gazeuse|2    4,50      9,00
  ---
  Total HT|99,55
  TVA 10 %|9,95
  !Total TTC|109,50 €

  ^Merci de votre visite`;

function createPhotoSample(
  name: string,
  title: string,
  markup: string,
  rotation: number,
  fontName?: FontName,
): SampleReceipt {
  const degradation = { rotation, warp: 0.25, shadow: 0.15, frameShare: 0.9 };
  return {
    name,
    title,
    mime: 'image/jpeg',
    render: async () => photographReceipt(await drawReceipt(markup, fontName), degradation),
  };
}

/** The receipts that the browser preview offers. The two supermarket pages overlap. */
export function listSampleReceipts(): SampleReceipt[] {
  return [
    createPhotoSample('berghaus.jpg', 'Mountain hut (German)', BERGHAUS, -2),
    createPhotoSample('trattoria.jpg', 'Trattoria (Italian)', TRATTORIA, 3),
    createPhotoSample('izakaya.jpg', 'Izakaya (Japanese)', IZAKAYA, -3, 'japanese'),
    createPhotoSample(
      'supermarket-1.jpg',
      'Supermarket, page 1 of 2 (Portuguese)',
      SUPERMARKET_TOP + SUPERMARKET_OVERLAP,
      2,
    ),
    createPhotoSample(
      'supermarket-2.jpg',
      'Supermarket, page 2 of 2 (Portuguese)',
      SUPERMARKET_OVERLAP + SUPERMARKET_BOTTOM,
      -1,
    ),
    {
      name: 'bistro.pdf',
      title: 'Bistro invoice (French)',
      mime: 'application/pdf',
      render: () => createPdf([BISTRO]),
    },
  ];
}
