/** What shows that a receipt is in one currency. */
export interface CurrencyProfile {
  code: string;
  /** Signs and abbreviations printed beside amounts, besides `code`. */
  signs: string[];
  /** The languages of its receipts. The first profile that lists a language is its default. */
  languages: string[];
  /** The rough price of a restaurant dish. It rules out currencies of another magnitude. */
  typicalPrice: number;
  /** Calling codes, domains, tax identifiers, postcodes and large cities. */
  locationPatterns: RegExp[];
}

const US_STATES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

/** A 12-hour clock, and a date that can only have its month first. */
const NORTH_AMERICAN_PATTERNS = [
  /(?<=\d:\d\d ?)[ap]m/i,
  /\b(?:0?\d|1[0-2])\/(?:1[3-9]|[23]\d)\/\d\d/,
];

/** "GST 2" is a number of guests. */
const GST_PATTERN = /\bGST\b(?! +\d\d?$)/m;

function createProfile(
  code: string,
  signs: string,
  languages: string,
  typicalPrice: number,
  ...locationPatterns: RegExp[]
): CurrencyProfile {
  const splitList = (list: string) => list.split(' ').filter(element => element !== '');
  return {
    code,
    signs: splitList(signs),
    languages: splitList(languages),
    typicalPrice,
    locationPatterns: locationPatterns.map(pattern => new RegExp(pattern, `${pattern.flags}g`)),
  };
}

/** Patterns are matched against text without accents. */
// prettier-ignore
export const CURRENCY_PROFILES: CurrencyProfile[] = [
  createProfile('USD', '$ US$', 'en', 15,
    new RegExp(String.raw`(?:\b|[a-z])(?:${US_STATES})[.,]? ?\d{5}\b`), /\(\d{3}\) ?\d{3}-\d{4}|\b\d{3}[-.]\d{3}[-.]\d{4}\b/, /sales ?tax/i, ...NORTH_AMERICAN_PATTERNS),
  createProfile('EUR', '€ euro euros ευρω eypq', 'de fr es it pt nl el fi et lt hr en', 15,
    /\+ ?(?:49|43|33|34|39|31|32|30|35[1-36-8]|37[0-2]|38[256]|421)\b/, /\w\.(?:de|at|fr|es|it|nl|be|pt|gr|fi|ie|ee|lt|lv|sk|si)\b/i,
    /\b(?:DE ?\d{9}|ATU ?\d{8}|siret|[cn]\.?i\.?f|p\.? ?iva|documento commerciale|TSE|DDV)\b/i,
    /\b(?:ireland|dublin|galway|malta|cyprus|amsterdam|berlin|wien|paris|lisboa|bratislava|kosice|celkom|dakujeme)\b/i),
  createProfile('GBP', '£', 'en', 13,
    /\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}\b/, /\+ ?44\b|\.uk\b|\bGB ?\d{3}|\b0[12]\d{1,3} \d{3,4} ?\d{3,4}\b/i, /\bVAT\b/i,
    /\b(?:london|edinburgh|manchester|glasgow|liverpool|belfast|cardiff)\b/i),
  createProfile('CHF', 'Fr SFr', 'de fr it', 25,
    /\bCHE[- ]?\d{3}/, /\+ ?41\b|\w\.ch\b|\bCH-\d{4}/i, /\b0\d\d \d{3} \d\d \d\d\b/, /\b(?:8[.,]10?|7[.,]70?|2[.,]60?) ?%/,
    /\b(?:zurich|geneve|basel|bern|lausanne|luzern|lugano|zermatt|interlaken|schweiz|suisse|twint)\b/i),
  createProfile('CAD', '$ C$ CA$', 'en fr', 20,
    /\b[ABCEGHJ-NPRSTVXY]\d[A-Z] ?\d[A-Z]\d\b/, /\b(?:HST|PST|QST|T\.?P\.?S|T\.?V\.?Q)\b/, GST_PATTERN, ...NORTH_AMERICAN_PATTERNS,
    /\b(?:canada|toronto|vancouver|montreal|quebec|ottawa|calgary|ontario)\b|\w\.ca\b/i),
  createProfile('AUD', '$ A$', 'en', 22, /\bA\.?B\.?N\b/, GST_PATTERN, /\.au\b|\+ ?61\b|\b(?:NSW|QLD|VIC|sydney|melbourne|brisbane|australia)\b/i),
  createProfile('NZD', '$ NZ$', 'en', 24, GST_PATTERN, /\.nz\b|\+ ?64\b|\b(?:auckland|wellington|christchurch|queenstown|new zealand)\b/i),
  createProfile('SGD', '$ S$', 'en', 15, GST_PATTERN, /\bUEN\b|\b(?:19|20)\d{7}[A-Z]\b/, /\.sg\b|\+ ?65\b|singapore|s'pore/i),
  createProfile('JPY', '¥ 円', 'ja', 700, /\.jp\b|\+ ?81\b|\bT\d{13}\b|\b(?:tokyo|osaka|kyoto|japan)\b/i),
  createProfile('CNY', '¥ 元 RMB', 'zh', 35, /\.cn\b|\+ ?86\b|北京|上海|微信|支付宝|\b(?:beijing|shanghai)\b/i),
  createProfile('HKD', '$ HK$', 'zh en', 80, /\.hk\b|\+ ?852\b|hong ?kong|\bHK[S$]|kowloon|香港|九龍|新界|八達通|加一|找[贖續]/i, 
    /\$\d+\.\d\b|(?:[合總小]計|總[數金額]).*\d\.\d/),
  createProfile('TWD', '$ NT$ NT 元', 'zh', 150, /\.tw\b|\+ ?886\b|taipei|taiwan|[台臺][北中南灣]|高雄|[統统]一?[編编]|[一子]發票|\dTX\b/i,
    /(?:[合總]計|總金?額)[^.\n]*\d元?$/m),
  createProfile('KRW', '₩ 원', 'ko', 9000, /\.kr\b|\+ ?82\b|\b(?:seoul|busan)\b/i, /\b\d{3}-\d{2}-\d{5}\b/),
  createProfile('THB', '฿ บาท baht', 'th en', 120, /\.th\b|\+ ?66\b|\b(?:bangkok|phuket|chiang ?mai|thailand|pattaya|krabi|samui)\b|\(ABB\)/i),
  createProfile('IDR', 'Rp', 'id en', 35_000, /\.id\b|\+ ?62\b|\b(?:NPWP|PB ?1|PPN|Jl|jakarta|bali|bandung|ubud)\b/i),
  createProfile('VND', '₫ đ VNĐ', 'vi en', 60_000, /\.vn\b|\+ ?84\b|\b(?:ha ?noi|ho chi minh|hcm|da ?nang|hoi an|viet ?nam)\b/i),
  createProfile('MYR', 'RM', 'en id', 15, /\.my\b|\+ ?60\b|\b(?:kuala lumpur|selangor|johor|penang|malaysia|petaling|puchong|melaka|langkawi|ipoh|sabah)\b/i, /\b(?:bhd|jalan)\b/i, /\b[GS]ST\b/),
  createProfile('PHP', '₱', 'en', 250, /\.ph\b|\+ ?63\b|\b(?:manila|makati|cebu|quezon|philippines)\b/i, /vatable sales|zero.rated sales/i),
  createProfile('INR', '₹ Rs', 'en', 250, /\b(?:GSTIN|[CS]GST|FSSAI|pvt|service tax|KOT|TIN[. ]+N[o0])\b/i,
    /\+ ?91\b|\b(?:delhi|mumbai|bangalore|bengaluru|chennai|goa|kolkata|hyderabad|pune|jaipur|gurgaon|noida|kochi)\b/i),
  createProfile('PLN', 'zł', 'pl', 35, /\w\.pl\b|\+ ?48\b|\b(?:NIP|PTU|warszawa|krakow)\b/i),
  createProfile('CZK', 'Kč', 'cs', 180, /\w\.cz\b|\+ ?420\b|\bCZ ?\d{8}|\b(?:praha|prague|brno)\b/i),
  createProfile('HUF', 'Ft', 'hu', 2500, /\w\.hu\b|\+ ?36\b|\b(?:budapest|kft)\b/i),
  createProfile('RON', 'lei', 'ro', 35, /\w\.ro\b|\+ ?40\b|\bRO ?\d{6}|\bbucuresti\b/i),
  createProfile('HRK', 'kn kuna', 'hr', 60),
  createProfile('RSD', 'din', 'hr', 700, /\w\.rs\b|\+ ?381\b|\b(?:beograd|novi sad)\b/i),
  createProfile('BAM', '', 'hr', 12, /\w\.ba\b|\+ ?387\b|\b(?:sarajevo|mostar|banja luka|JIB|IBFM)\b/i),
  createProfile('SEK', 'kr', 'sv', 130, /\w\.se\b|\+ ?46\b|\b(?:55\d{4}-?|[79]\d{5}-)\d{4}\b|\bSE?-\d{3} \d\d\b|\b(?:stockholm|goteborg|malmo)\b/i),
  createProfile('DKK', 'kr', 'da', 110, /\w\.dk\b|\+ ?45\b|\b(?:CVR|k.benhavn|copenhagen|aarhus)\b/i),
  createProfile('NOK', 'kr', 'no', 160, /\w\.no\b|\+ ?47\b|\b(?:oslo|bergen|trondheim)\b|MVA\b/i),
  createProfile('ISK', 'kr', '', 2800, /\w\.is\b|\+ ?354\b|\b(?:VSK|reykjavik|samtals)\b/i),
  createProfile('TRY', '₺ TL', 'tr', 120, /\.tr\b|\+ ?90\b|KDV\b|\b(?:istanbul|ankara|antalya|izmir)\b/i),
  createProfile('BRL', 'R$', 'pt', 35, /\.br\b|\+ ?55\b|\b(?:CNPJ|CPF|NFC-?e|ICMS|ltda)/i),
  createProfile('MXN', '$ MN', 'es', 150, /\.mx\b|\+ ?52\b|\b(?:R\.?F\.?C|mexico|cdmx|cancun|monterrey|guadalajara|de c\.?[uv])\b/i),
  createProfile('ARS', '$', 'es', 1000, /\.ar\b|\+ ?54\b|\b(?:C\.?U\.?[I1]\.?T|responsable inscripto|buenos aires)\b/i),
  createProfile('CLP', '$', 'es', 7000, /\w\.cl\b|\+ ?56\b|\b(?:R\.?U\.?T|S\.?I\.?I)\b/i),
  createProfile('COP', '$', 'es', 25_000, /\+ ?57\b|\b(?:NIT|DIAN|bogota|medellin|impoconsumo)\b/i),
  createProfile('PEN', 'S/', 'es', 30, /\w\.pe\b|\+ ?51\b|\b(?:IGV|SUNAT|cusco|soles)\b/i),
  createProfile('ZAR', '', 'en', 120, /\.za\b|\+ ?27\b|\b(?:cape town|johannesburg|durban)\b/i, /\bR ?\d+\.\d\d\b/),
  createProfile('AED', 'Dhs', 'en', 45, /\w\.ae\b|\+ ?971\b|\b(?:dubai|abu dhabi|U\.?A\.?E)\b/i, /\bTRN\W+\d{15}/),
  createProfile('MAD', 'DH Dhs', 'fr', 70, /\w\.ma\b|\+ ?212\b|\b(?:marrakech|casablanca|maroc)\b/i),
  createProfile('TND', 'DT', 'fr', 20, /\+ ?216\b|\btunis(?:ie)?\b/i),
  createProfile('KWD', 'KD', 'en', 4, /\+ ?965\b|\bkuwait\b/i),
  createProfile('OMR', '', 'en', 4, /\+ ?968\b|\b(?:muscat|oman)\b/i),
  createProfile('MUR', 'Rs', 'en fr', 150, /\+ ?230\b|\b(?:mauritius|BRN)\b/i),
  createProfile('DOP', '$', 'es', 300, /\.do\b|\b(?:ITBIS|RNC|DGII)\b/i),
  createProfile('VES', 'Bs', 'es', 800, /\+ ?58\b|\bSENIAT\b/i),
  createProfile('BHD', '', 'en', 4, /\+ ?973\b|\b(?:bahrain|manama)\b/i),
  createProfile('QAR', '', 'en', 45, /\+ ?974\b|\b(?:doha|qatar)\b/i),
  createProfile('SAR', '', 'en', 40, /\+ ?966\b|\b(?:riyadh|jeddah|saudi)\b/i),
  createProfile('EGP', '', 'en', 200, /\.eg\b|\b(?:cairo|egypt|hurghada)\b/i),
  createProfile('KES', 'KSh', 'en', 800, /\.ke\b|\+ ?254\b|\b(?:nairobi|mombasa)\b/i),
  createProfile('LKR', 'Rs', 'en', 1500, /\.lk\b|\+ ?94\b|\b(?:colombo|sri lanka)\b/i),
  createProfile('NPR', 'Rs', 'en', 500, /\.np\b|\+ ?977\b|\b(?:kathmandu|pokhara)\b/i),
  createProfile('JOD', 'JD', 'en', 6, /\+ ?962\b|\bamman\b/i),
];
