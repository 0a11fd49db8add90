import type { ReceiptLanguage } from './receiptLanguage';

export const swedish: ReceiptLanguage = {
  code: 'sv',
  keywords: {
    total: 'totalt, total, att betala, summa, totalbelopp, belopp',
    subtotal: 'delsumma, netto, brutto, exkl',
    tax: 'moms',
    included: 'varav, inkl',
    tip: 'dricks',
    service: 'serviceavgift',
    discount:
      'rabatter, summering rabatter, rabatt, prisnedsättning, erbjudande, prisnedsatt, nedsatt',
    rounding: 'öresavrundning, avrundning, öresutjämning',
    deposit: 'pant',
    void: 'retur, makulerad, korrigering, korr, ångrat, makulering',
    payment: `kort, kontant, kontokort, mottaget, betalt, swish, köp, kortbetalning,
      presentkort`,
    change: 'växel, tillbaka, åter',
    counter: 'antal varor, antal artiklar, poäng, erhållen rabatt, du sparade',
    metadata: 'kvitto, bord, kassa, kassör, datum, tid, org nr, nr, nota, art nr',
    columnHeader: 'antal, artikel, pris, vara, benämning',
  },
  itemWords: {
    modifier: 'utan, ta med',
    heading: 'förrätter, varmrätter, efterrätter, drycker, mejeri, frukt och grönt',
    connector: 'med, m, och, på, i',
    priceCaption: 'pris, jfr pris, ord pris, vikt',
    quantityCaption: 'antal, mängd',
  },
  countUnits: 'st',
  commonWords: `tack, välkommen, för, besöket, och, öl, kaffe, spara kvittot, öppet, med,
    betjänad av, villkor, uppgifter, öppettider, åter, vägen, gatan, öppet köp, kvittot, butik,
    vardagar, lördag, söndag, gäller, från`,
};
