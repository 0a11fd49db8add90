import type { ReceiptLanguage } from './receiptLanguage';

export const greek: ReceiptLanguage = {
  code: 'el',
  tesseractModel: 'ell',
  script: /\p{Script=Greek}/u,
  resemblesLatin: true,
  // prettier-ignore
  lookAlikes: {
    A: 'ΑΛΔ', B: 'ΒΘ', E: 'ΕΣΞ', F: 'ΓΕ', H: 'Η', I: 'Ι', K: 'Κ', M: 'Μ', N: 'ΝΠ', O: 'ΟΘΩΦΔ',
    P: 'Ρ', Q: 'ΩΦΟ', T: 'ΤΓΠ', X: 'Χ', Y: 'ΥΨ', Z: 'ΣΖΞ', Λ: 'Λ', Φ: 'Φ', Ω: 'Ω', 中: 'Φ',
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
  countUnits: 'τεμ, τμχ',
  commonWords: 'ευχαριστούμε, νόμιμη, λιανικής, φορολογική, έναρξη, λήξη',
};
