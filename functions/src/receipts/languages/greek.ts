import type { ScriptLanguage } from './receiptLanguage';

export const greek: ScriptLanguage = {
  code: 'el',
  tesseractModel: 'ell',
  script: {
    letterPattern: /(?=\p{sc=Greek})\p{L}/u,
    // ΣΥΝΟΛΟ, ΜΕΤΡΗΤΑ and ΛΙΑΝΙΚΗΣ.
    cluePattern: /YN[O0].[O0]|METPHTA|IANIKH/,
    // prettier-ignore
    lookAlikes: {
      A: 'ΑΛΔ', B: 'ΒΘ', E: 'ΕΣΞ', F: 'ΓΕ', H: 'Η', I: 'Ι', K: 'Κ', M: 'Μ', N: 'ΝΠΛ', O: 'ΟΘΩΦΔ',
      P: 'Ρ', Q: 'ΩΦΟ', T: 'ΤΓΠ', W: 'ΨΜ', X: 'Χ', Y: 'ΥΨ', Z: 'ΣΖΞ',
      0: '0ΟΘΩΦ', 2: '2ΣΩ', П: 'Π', '△': 'Δ',
      a: 'αά', e: 'εέ', i: 'ιί', k: 'κ', l: 'ι', n: 'ηήπΠ', o: 'οόσ', p: 'ρ', s: 'ς', t: 'τ',
      u: 'υύμ', v: 'ν', w: 'ωώ', x: 'χ', y: 'γ',
    },
  },
  // Each line ends with its VAT rate, whose small percent sign is often misread.
  corrections: [[/(?<=\d[.,] ?\d\d +(?:[469]|13|17|2[34])[.,] ?00?) ?[^0%]?$/, '%']],
  keywords: {
    total: `σύνολο, γενικό σύνολο, πληρωτέο, τελικό σύνολο, συνολική αξία, ποσό πληρωμής,
      τελική αξία, ποσό`,
    subtotal: 'μερικό σύνολο, υποσύνολο, καθαρή αξία, καθαρή, καθ αξία',
    tax: 'φπα, φόρος',
    included: 'συμπεριλαμβάνεται, με φπα, περιλαμβάνει',
    tip: 'φιλοδώρημα',
    service: 'χρέωση υπηρεσίας',
    discount: 'έκπτωση, προσφορά, κουπόνι',
    rounding: 'στρογγυλοποίηση',
    deposit: 'εγγυοδοσία',
    void: 'ακύρωση, διόρθωση',
    payment: 'μετρητά, κάρτα, πιστωτική, μετρητοίς, πληρωμή',
    change: 'ρέστα',
    counter: 'είδη, τεμάχια, πόντοι, σύνολο ποσότητας, σύνολο ειδών',
    metadata: `τραπέζι, αφμ, δου, τηλ, ημερομηνία, ώρα, ταμείο, χειριστής, σερβιτόρος, αριθμός,
      απόδειξη`,
    columnHeader: 'περιγραφή, είδος, ποσότητα, ποσ, τιμή, αξία',
  },
  itemWords: {
    modifier: 'χωρίς, έξτρα, σκέτος, μέτριος, πακέτο',
    heading: 'ορεκτικά, σαλάτες, κυρίως, ποτά, αναψυκτικά',
    connector: 'με, και',
    priceCaption: 'τιμή, λίτρα, κιλά',
    quantityCaption: 'ποσ, ποσότητα',
  },
  countUnits: 'τεμ, τμχ',
  commonWords: 'ευχαριστούμε, νόμιμη, λιανικής, φορολογική, έναρξη, λήξη',
};
