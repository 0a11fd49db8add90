import type { ReceiptLanguage } from './receiptLanguage';

export const croatian: ReceiptLanguage = {
  code: 'hr',
  keywords: {
    total: `ukupno, za platiti, sveukupno, ukupan iznos, za naplatu, iznos računa, skupaj,
      za plačilo, za uplatu, ukupno za platiti, ukupno eur`,
    subtotal: 'osnovica, međuzbroj, osnova',
    tax: 'pdv, porez, pnp, ddv, porez na potrošnju',
    included: 'uključen, s pdv, z ddv',
    tip: 'napojnica, napitnina',
    service: 'naknada za uslugu',
    discount: 'popust, rabat, akcija',
    rounding: 'zaokruživanje',
    deposit: 'povratna naknada, ambalaža, pov naknada, povratna ambalaža',
    void: 'storno',
    payment: 'gotovina, kartica, kartice, novčanice, plaćeno, plaćanje, način plaćanja, plaćanja',
    change: 'povrat, ostatak, za vratiti',
    counter: 'tečaj, bodovi',
    metadata: 'račun, stol, datum, vrijeme, oib, blagajna, operater, konobar, broj, miza',
    columnHeader: 'naziv, artikl, količina, kol, cijena, iznos, cena, znesek',
  },
  itemWords: {
    modifier: 'bez, dodatak, za van',
    heading: 'pića, hrana, predjela, glavna jela, deserti, prilozi',
    connector: 's, sa, i, na, od, u',
    priceCaption: 'cijena, por, lit',
    quantityCaption: 'kol, količina',
  },
  countUnits: 'kom, kos',
  commonWords: 'hvala, posjeti, zki, jir, računa, pivo, kava, voda, obrt, doviđenja',
};
