import type { ReceiptLanguage } from './receiptLanguage';

export const german: ReceiptLanguage = {
  code: 'de',
  tesseractModel: 'deu',
  // The German model has a dotless i, and lacks the "à" of unit prices and menus.
  corrections: [
    [/ı/g, 'i'],
    [/(?<=^| )ä(?= |$)/g, 'à'],
  ],
  keywords: {
    total: `summe, gesamt, gesamtbetrag, gesamtsumme, total, zu zahlen, zahlbetrag, endbetrag,
      endsumme, rechnungsbetrag, rechnungssumme, betrag, bruttobetrag, gesamtpreis, saldo,
      bonsumme`,
    subtotal: `zwischensumme, zwischentotal, zw summe, netto, nettobetrag, nettoumsatz, brutto,
      bruttoumsatz, umsatz, übertrag, warenwert, exkl`,
    tax: 'mwst, ust, mehrwertsteuer, umsatzsteuer, steuer, kurtaxe',
    included: 'inkl, inklusive, enthalten, enthaltene, enth, davon, darin',
    tip: 'trinkgeld, tipp',
    service: 'bedienungsgeld, bedienungszuschlag, servicepauschale, servicegebühr',
    discount: `rabatt, nachlass, aktion, gutschein, preisvorteil, ermäßigung, skonto,
      sofortrabatt, aktionsrabatt, sie sparen, ersparnis, gespart, aktionsnachlass`,
    rounding: 'rundung, rundungsdifferenz, rundungsvorteil, aufrundung',
    deposit: 'pfand, leergut, pfandrückgabe, depot, pfandbon',
    void: 'storno, sofortstorno, zeilenstorno, retoure',
    payment: `bar, bargeld, barzahlung, gegeben, geg, karte, kartenzahlung, ec, ec karte,
      girocard, kreditkarte, bezahlt, erhalten, twint, zahlung, unbar, bankomat`,
    change: 'rückgeld, zurück, wechselgeld, retourgeld, restgeld',
    counter: 'punkte, punktestand, anzahl artikel, posten, kurs, entspricht',
    metadata: `tisch, rechnung, rech, beleg, bon, kasse, datum, uhrzeit, uhr, telefon, bediener,
      bediente, kellner, nr, steuernummer, filiale, tse, gäste`,
    columnHeader: 'menge, anzahl, anz, artikel, bezeichnung, preis, einzelpreis, einzel',
  },
  countUnits: 'stk, st, stück, stck, anz',
  commonWords: `vielen dank, danke, für, ihren, besuch, einkauf, und, mit, straße, gmbh, wir, sie,
    auf wiedersehen, kaffee, salat, wasser, quittung`,
};
