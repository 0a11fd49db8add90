import type { ReceiptLanguage } from './receiptLanguage';

export const czech: ReceiptLanguage = {
  code: 'cs',
  keywords: {
    total: `celkem, k úhradě, k platbě, celková částka, součet, spolu, celkom, na úhradu, suma,
      k zaplacení, celkem k úhradě`,
    subtotal: 'mezisoučet, základ, bez dph, medzisúčet',
    tax: 'dph, daň, sazba',
    included: 'včetně, vč, s dph, vrátane',
    tip: 'spropitné, dýško',
    service: 'servisní poplatek',
    discount: 'sleva, akce, zľava, ušetříte, ušetřili',
    rounding: 'zaokrouhlení, zaokrúhlenie',
    deposit: 'vratný obal, vratná láhev, výkup lahví',
    depositOrPrepayment: 'záloha',
    void: 'storno, oprava, zrušeno',
    payment: `hotově, hotovost, karta, kartou, přijato, placeno, zaplaceno, platba,
      stravenky, stravenka`,
    change: 'vráceno, vrátit, zpět, výdavok',
    counter: 'počet položek, body',
    metadata: 'stůl, datum, čas, pokladna, pokladní, účtenka, doklad, dič, ičo, obsluha, účet',
    columnHeader: 'název, množství, cena, počet, položka',
  },
  itemWords: {
    modifier: 'bez, navíc, s sebou',
    heading: 'nápoje, předkrmy, hlavní jídla, jídla, dezerty, přílohy, kuchyně',
    connector: 's, se, a, na, v, z, po',
    priceCaption: 'cena, za, bal, porce',
    quantityCaption: 'množství, počet, mn',
  },
  countUnits: 'ks, kus',
  commonWords: 'děkujeme, za, návštěvu, nákup, váš, pivo, provozovna, ďakujeme, tržba, režim',
};
