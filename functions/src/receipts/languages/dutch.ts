import type { ReceiptLanguage } from './receiptLanguage';

export const dutch: ReceiptLanguage = {
  code: 'nl',
  tesseractModel: 'fra',
  keywords: {
    total: 'totaal, te betalen, totaalbedrag, algemeen totaal, eindtotaal',
    subtotal: 'subtotaal, netto, excl',
    tax: 'btw, belasting',
    included: 'inclusief, waarvan',
    tip: 'fooi',
    service: 'servicekosten, toeslag',
    discount: 'korting, bonus, actie, voordeel',
    rounding: 'afronding',
    deposit: 'statiegeld, emballage, leeggoed',
    void: 'correctie, retour',
    payment: 'contant, pin, pinnen, betaald, kaart, bancontact, betaling, ontvangen',
    change: 'wisselgeld, terug',
    counter: 'aantal artikelen, punten, zegels',
    metadata: 'tafel, kassa, datum, tijd, bon, rekening, bediend, medewerker',
    columnHeader: 'aantal, omschrijving, prijs, bedrag, artikel',
  },
  countUnits: 'st, stuk, stuks',
  commonWords: `bedankt, tot ziens, dank u, voor, uw, bezoek, geholpen, door, met, het, een, van,
    koffie, kaas`,
};
