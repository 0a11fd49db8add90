function repairSizes(name: string): string {
  return (
    name
      .replace(/(?<![\p{L}\d.])O(?=[.,]\d)/gu, '0')
      // "0,51" for 0,5l
      .replace(
        /\b(0[.,](?:[1-57]|25|33|75|[1-5]0)|[12][.,](?:[05]|25|75))[1I|](?![\p{L}\d])/gu,
        '$1l',
      )
      // "IOOO ML" and "3OX4O"
      .replace(
        /(?<![\p{L}\d])(?:\d|[Il](?=[\dO]{2})|S(?=[0O]{2}))[\dO]*(?= ?(?:G|GR|ML|CL)\b|X\d)|(?<=[\dO]X)\d+O+\b/giu,
        size => size.replace(/o/gi, '0').replace(/[il]/gi, '1').replace(/s/i, '5'),
      )
      .replace(/(?<=\p{L}{3} )IL$/u, '1L')
      .replace(/(?<=\b(?:\d\.?\d|[5-9]))0(z)\b/gi, (_, letter) => (letter === 'z' ? 'oz' : 'OZ'))
      // "1602" for 16oz, in the usual sizes of cups and steaks
      .replace(
        /(?<!(?:room|suite|cabin|table|no|nr|zimmer|[#/\d-])[.,]? ?)\b(8|1[0246]|24|32)02\b(?![.,/]\d)/gi,
        '$1oz',
      )
      // "2509" for 250g, whereas 2009 is a vintage
      .replace(/(?<=\p{Ll}\.? )(?!2009)([1-9][05]0|[1-3][27]5)9$/u, '$1g')
  );
}

/** Undoes the confusions of digits and letters that the neighboring characters settle. */
export function repairName(name: string): string {
  return repairSizes(name)
    .replace(
      /(?<=\p{Lu})0+(?=\p{Lu})|(?<=\p{Lu}{3})0\b(?![.,] ?\d)|(?<![\d.,])\b0(?=\p{L}{3}|1\p{Ll}{4}|\p{Lu}{2}\b)|(?<=\p{Lu}\.)0(?=\.\D)/gu,
      zeros => 'O'.repeat(zeros.length),
    )
    .replace(/(?<=\p{Ll})0(?=\p{Ll})|(?<=\p{Ll}{2})0\b(?![.,]\d)/gu, 'o')
    .replace(/(?<=\p{Ll}{2})11\b|(?<=\p{L}[aeiou])11(?=[aeiouy])/gu, 'll')
    .replace(/(?<=\p{L}[abeil])1\b(?![.,/]\d)/gu, 'l')
    .replace(/(?<=\p{Lu})1(?=\p{Lu}{3})|(?<=\p{Lu}{2})1(?=\p{Lu}{2})(?!KG|LB|LT|PC|ST)/gu, 'I')
    .replace(/(?<=\p{Ll})I(?=\p{Ll})/gu, 'l')
    .replace(/(?<=\p{Lu})[üöçşšžč](?=\p{Lu})/gu, letter => letter.toUpperCase())
    .replace(/(?<=\p{L})1(?=\p{Ll}{2})(?!kg|lb|pc|st|oz|lt)/gu, 'l');
}
