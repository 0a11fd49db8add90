import { findExactForm } from './findForm';
import type { Lexicon } from './lexicon';
import type { Term } from './term';
import type { Token } from './tokenizeLine';

const MAX_FORM_LENGTH = 24;
const KNOWN_WORD_COST = 1;
const UNKNOWN_LETTER_COST = 3;
const MIN_ISOLATED_WEIGHT = 3;

interface Segmentation {
  cost: number;
  terms: Term[];
}

/** A Chinese character or a Hangul syllable identifies a word about as well as two letters. */
function getWeight(text: string): number {
  return text.length + (text.match(/[\p{sc=Han}\p{sc=Hang}]/gu)?.length ?? 0);
}

function findCheapestSegmentation(lexicon: Lexicon, line: string, token: Token): Term[] {
  const cheapestByEnd = new Map<number, Segmentation>([[token.start, { cost: 0, terms: [] }]]);
  for (let end = token.start + 1; end <= token.end; end++) {
    for (let start = end - 1; start >= Math.max(token.start, end - MAX_FORM_LENGTH); start--) {
      const form = findExactForm(lexicon, line.slice(start, end));
      const prefix = cheapestByEnd.get(start);
      if (!prefix || (!form && end - start > 1)) {
        continue;
      }
      const cost = prefix.cost + (form ? KNOWN_WORD_COST : UNKNOWN_LETTER_COST);
      if (cost < (cheapestByEnd.get(end)?.cost ?? Infinity)) {
        cheapestByEnd.set(end, { cost, terms: [...prefix.terms, { start, end, form }] });
      }
    }
  }
  return cheapestByEnd.get(token.end)?.terms ?? [];
}

/**
 * Segments a run of a script without spaces into the fewest known words. A short match beside
 * unknown letters is probably part of another word ("パン" in "パンダ") and stays as printed.
 */
export function segmentRun(lexicon: Lexicon, line: string, token: Token): Term[] {
  const segments = findCheapestSegmentation(lexicon, line, token);
  const terms: Term[] = [];
  for (const [index, { start, end, form }] of segments.entries()) {
    const isBesideUnknown = [segments[index - 1], segments[index + 1]].some(
      neighbor => neighbor && !neighbor.form,
    );
    const previous = terms.at(-1);
    if (form && (!isBesideUnknown || getWeight(line.slice(start, end)) >= MIN_ISOLATED_WEIGHT)) {
      terms.push({ start, end, form });
    } else if (previous && !previous.form) {
      previous.end = end;
    } else {
      terms.push({ start, end });
    }
  }
  return terms;
}
