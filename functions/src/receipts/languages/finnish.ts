import type { ReceiptLanguage } from './receiptLanguage';

export const finnish: ReceiptLanguage = {
  code: 'fi',
  keywords: {
    total: 'yhteensä, maksettava, summa, loppusumma, yht',
    subtotal: 'välisumma, veroton, netto, verollinen, brutto',
    tax: 'alv, vero',
    included: 'sis, sisältää',
    tip: 'tippi, juomaraha',
    service: 'palvelumaksu',
    discount: 'alennus, ale, etu, plussa etu, kampanja',
    rounding: 'pyöristys',
    deposit: 'pantti, pullopalautus',
    void: 'korjaus, palautus, peruutus, mitätöinti',
    payment: `käteinen, kortti, pankkikortti, korttimaksu, maksettu, maksukortti,
      lahjakortti`,
    change: 'takaisin, vaihtoraha',
    counter: 'bonukseen, pisteet',
    metadata: 'pöytä, kassa, kuitti, tunnus, puh, myyjä, pvm',
    columnHeader: 'tuote, määrä, hinta',
  },
  itemWords: {
    modifier: 'ilman, lisä, mukaan',
    heading: 'alkuruoat, pääruoat, jälkiruoat, juomat',
    connector: 'ja',
    priceCaption: 'hinta, paino, litraa',
    quantityCaption: 'määrä',
  },
  countUnits: 'kpl, pkt',
  commonWords: 'kiitos, käynnistä, tervetuloa, uudelleen, avoinna, oy, olut, kahvi',
};
