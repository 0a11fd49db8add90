export const SPIRIT_MEASURE = /(?<![\d.,xX])(?:[2-5] ?[cC][lL]|40 ?ml|0[.,]0[2-5](?: ?[lL]|$))\b/;
export const WINE_MEASURE = /\b0[.,](?:1|125|15|2|75)0?(?!\d)|\b(?:75 ?cl|750 ?ml|1 ?dl|1\/8)\b/i;
export const BEER_MEASURE = /\b0[.,](?:25|3|33|4|5)0?(?!\d)|\b(?:[35] ?dl|33 ?cl)\b/i;
/** Centilitres and fractions of a litre, which other goods than drinks rarely print. */
export const DRINK_MEASURE = /\d ?[cd]l\b|\b0[.,]\d+ ?l\b/i;
export const WEIGHT = /\d ?(?:k?g|gr)\b|\bgr?\.? ?\d{3}\b/i;
export const LITRES = /\d ?(?:[cd]?l|lt)(?![\p{L}'’])|\b(?:lt|cl)\.? ?\d/iu;
/** Watts, volts, millimetres and materials, which no food prints. */
export const TECHNICAL_MEASURE =
  /\d{2}(?:W|V|mm|MM)\b|\d ?(?:mAh|MAH|GB)\b|\b(?:PVC|LED|USB|HDMI)\b/;
export const SUN_PROTECTION_FACTOR = /\b(?:SP?F|FPS?|LSF) ?(?:15|[2-5]0)(?!\d)/i;
export const ALCOHOL_CONTENT = /\d ?% ?(?:vol|al[ck])\b/i;
export const VOLUME = /\d ?(?:[mcd]?l|lt)(?![\p{L}'’])/iu;
export const APPELLATION = /\b(?:DOCG?|Docg?|IGT|Igt|QbA)\b(?!\.\S)/;
/** A year after a name in lower case. A till's capitals put years after calendars and toys too. */
export const VINTAGE = /\p{Ll}["”»,]? \(?20[0-2]\d(?![\d./-])/u;
