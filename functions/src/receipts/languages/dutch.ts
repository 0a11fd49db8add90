import type { ReceiptLanguage } from './receiptLanguage';

export const dutch: ReceiptLanguage = {
  code: 'nl',
  tesseractModel: 'fra',
  keywords: {
    total: `totaal, te betalen, totaalbedrag, algemeen totaal, eindtotaal, totaal te betalen,
      totaal incl`,
    subtotal: 'subtotaal, netto, excl',
    tax: 'btw, belasting',
    included: 'inclusief, waarvan',
    tip: 'fooi',
    service: 'servicekosten, toeslag',
    discount: 'korting, bonus, actie, voordeel, prijsvoordeel, actiekorting, afgeprijsd, gratis',
    rounding: 'afronding',
    deposit: 'statiegeld, emballage, leeggoed',
    void: 'correctie, retour',
    payment: `contant, pin, pinnen, betaald, kaart, bancontact, betaling, ontvangen, kontant,
      creditcard, bankpas, betaalkaart, maaltijdcheque,
      aanbetaling, cadeaukaart`,
    change: 'wisselgeld, terug',
    counter: 'aantal artikelen, punten, zegels, totaal korting, uw voordeel, jouw voordeel',
    metadata: 'tafel, kassa, datum, tijd, bon, rekening, bediend, medewerker, art nr',
    columnHeader: 'aantal, omschrijving, prijs, bedrag, artikel',
  },
  countUnits: 'st, stuk, stuks',
  commonWords: `bedankt, tot ziens, dank u, voor, uw, bezoek, geholpen, door, met, het, een, van,
    koffie, kaas`,
};
