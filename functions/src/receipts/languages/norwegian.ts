import type { ReceiptLanguage } from './receiptLanguage';

export const norwegian: ReceiptLanguage = {
  code: 'no',
  tesseractModel: 'dan',
  keywords: {
    total: 'totalt, total, sum, å betale, til betaling, beløp, totalsum',
    subtotal: 'delsum, netto, grunnlag, eks',
    tax: 'mva, merverdiavgift',
    included: 'herav, inkl, hvorav',
    tip: 'driks',
    service: 'gebyr',
    discount: 'rabatt, tilbud',
    rounding: 'avrunding, øreavrunding',
    deposit: 'pant',
    void: 'retur, annullert, korrigering, korr, makulert',
    payment: `kontant, bank, bankkort, bankaxept, kort, betalt, vipps, kontanter,
      gavekort`,
    change: 'tilbake, vekslepenger, veksel',
    counter: 'antall varer, trumf',
    metadata: `bord, kasse, dato, kvittering, org nr, kasserer, nr, salgskvittering, art nr,
      kvitt, oper nr`,
    columnHeader: 'antall, vare, pris, beskrivelse',
  },
  countUnits: 'stk',
  commonWords: `takk, besøket, velkommen, igjen, og, foretaksregisteret, handelen, åpningstider,
    vann, med, takk for, åpent, kjøp, varer, butikk, godkjent, veien, lørdag, medarbeider`,
};
