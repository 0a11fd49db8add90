export const SPIRIT_MEASURE = /(?<![\d.,xX])(?:[2-5] ?[cC][lL]|40 ?ml|0[.,]0[2-5] ?[lL])\b/;
export const WINE_MEASURE = /\b0[.,](?:1|125|15|2|75)0?(?!\d)|\b(?:75 ?cl|750 ?ml|1 ?dl|1\/8)\b/i;
export const BEER_MEASURE = /\b0[.,](?:25|3|33|4|5)0?(?!\d)|\b(?:[35] ?dl|33 ?cl)\b/i;
/** Centilitres and fractions of a litre, which other goods than drinks rarely print. */
export const DRINK_MEASURE = /\d ?[cd]l\b|\b0[.,]\d+ ?l\b/i;
export const WEIGHT = /\d ?g\b/i;
export const VOLUME = /\d ?[mcd]?l\b/i;
export const APPELLATION = /\b(?:DOCG?|Docg?|IGT|Igt|QbA)\b(?!\.\S)/;
/** A year after a name in lower case. A till's capitals put years after calendars and toys too. */
export const VINTAGE = /\p{Ll}["”»,]? \(?20[0-2]\d(?![\d./-])/u;
