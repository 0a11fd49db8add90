import type { ReceiptLanguage } from './receiptLanguage';
import { TALL_VIEW } from './stripViews';

export const greek: ReceiptLanguage = {
  code: 'el',
  script: {
    characterPattern: /[\p{sc=Greek}€]/u,
    views: [TALL_VIEW],
    distinctivePattern: /[ΓΔΘΛΞΠΣΦΨΩδζθλξπσςφψωέήώ]/,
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
