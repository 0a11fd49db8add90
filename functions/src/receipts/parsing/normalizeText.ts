const DIGITS_BY_LOOK_ALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  Q: '0',
  C: '0',
  D: '0',
  U: '0',
  l: '1',
  I: '1',
  i: '1',
  S: '5',
  B: '8',
};

function replaceLookAlikes(text: string): string {
  const digitCount = text.match(/\d/g)?.length ?? 0;
  return digitCount >= 2 || /^\d[.,][COo]{2}$/.test(text)
    ? text.replace(/[a-z]/gi, letter => DIGITS_BY_LOOK_ALIKE[letter] ?? letter)
    : text;
}

/** Brings the numbers in the text of one cell to one spelling. It changes no digit. */
export function normalizeText(text: string): string {
  return (
    text
      // Thai SARA AM has a compatibility decomposition that no keyboard types.
      .replace(/[^\u0e33]+/g, part => part.normalize('NFKC'))
      .replace(/[‘’´`]/g, "'")
      .replace(/[−–—]|[▲△](?= ?¥?\d)/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/(?<=\d)[。·、;](?= ?\d)/g, '.')
      // "17:500" and "$8 69"
      .replace(/(?<=(?<![\d:])\d{1,3}):(?=\d{3}$)/, ',')
      .replace(/(?<=[$£€]\d{1,3}) (?=\d\d$)/, '.')
      .replace(/(?<=\d)\.(?=%)/g, '')
      // "13. 90", "13 ,90" and "13.,90"
      .replace(/(?<=\d) ?([.,])[.,]? ?(?=\d{2,3}(?![\d/:]|[.,]\d\d?\b(?![.,])))/g, '$1')
      .replace(/(?<=\d[.,]) (?=\d{3}[.,]\d\d\b)|(?<=\b0[.,]) (?=\d)/g, '')
      // Double-width type: "¥3 3 0" and "¥4,51 5"
      .replace(/(?<=^| )[¥₩][\d, ]+$/, amount => amount.replaceAll(' ', ''))
      // ".12.000"
      .replace(/^\.(?=\d+[.,]\d)/, '')
      // ",12" for 0,12
      .replace(/^, ?(?=\d\d(?: ?[A-Z])?$)/, '0,')
      // "2stx13,90"
      .replace(/(?<=\d\p{Ll}{2,3})x(?=\d+[.,])/u, ' x ')
      // "12.5 0" at the end of a cell
      .replace(/(?<=^\D{0,3}\d+[.,]\d) (?=\d$)/, '')
      .replace(/(?<=\d[.,]\d\d ?|\/ ?)[1I]b\b/g, 'lb')
      .replace(/(?<=\d ?[cdm])[1I]\b/g, 'l')
      .replace(/O(?=\d%)/g, '0')
      // PaddleOCR reads an ideograph for the "@" of "(2 @8.50)".
      .replace(/(?<=\(\d+ )\p{sc=Han}(?= ?\d)/gu, '@')
      // "Friesx2"
      .replace(/(?<=\p{Ll}{3})(?=x\d\d?$)/u, ' ')
      // "12€50"
      .replace(/\b(\d+)€(\d\d)\b/g, '$1,$2 €')
      // "1O.5O"
      .replace(
        /(?<!\d|\p{L}{2}|[^\P{L}fES])[\dOolI][\dOoQDlISB]*[.,][\dOoQCDUlIiSB][\dOoQDUS](?=[A-Z]?(?![\p{L}\d]))/gu,
        replaceLookAlikes,
      )
      .replace(/(?<=\d[.,])[\dOo]{3}(?![\p{L}\d])/gu, group => group.replace(/o/gi, '0'))
  );
}
