import { isFood } from './categories';
import { findFormByKey } from './findForm';
import type { Lexicon } from './lexicon';
import { foldLetters } from './normalizeText';
import type { Term } from './term';
import type { Token } from './tokenizeLine';

const MAX_FORM_LENGTH = 24;
const WORD_COST = 1;
const UNKNOWN_LETTER_COST = 3;
const MIN_ISOLATED_WEIGHT = 3;
const MIN_LOANWORD_PREFIX_LENGTH = 3;

/** The cheapest way to segment the rest of a run, given by its first term. */
interface Segmentation {
  cost: number;
  term?: Term;
}

/** A Chinese character or a Hangul syllable identifies a word about as well as two letters. */
function getWeight(text: string): number {
  return text.length + (text.match(/[\p{sc=Han}\p{sc=Hang}]/gu)?.length ?? 0);
}

function findCheapestSegmentation(lexicon: Lexicon, line: string, token: Token): Term[] {
  const foldedLetters = line.slice(token.start, token.end).split('').map(foldLetters);
  const cheapestByStart = new Map<number, Segmentation>([[token.end, { cost: 0 }]]);
  for (let start = token.end - 1; start >= token.start; start--) {
    let foldedKey = '';
    for (let end = start + 1; end <= Math.min(token.end, start + MAX_FORM_LENGTH); end++) {
      foldedKey += foldedLetters[end - 1 - token.start];
      const form = findFormByKey(lexicon, line.slice(start, end), foldedKey);
      const termCost = WORD_COST + (form ? 0 : UNKNOWN_LETTER_COST * (end - start));
      const cost = termCost + (cheapestByStart.get(end)?.cost ?? Infinity);
      // On a tie the longer first term wins.
      if (cost <= (cheapestByStart.get(start)?.cost ?? Infinity)) {
        cheapestByStart.set(start, { cost, term: { start, end, form } });
      }
    }
  }
  const terms: Term[] = [];
  let term = cheapestByStart.get(token.start)?.term;
  while (term) {
    terms.push(term);
    term = cheapestByStart.get(term.end)?.term;
  }
  return terms;
}

function isKatakana(text: string): boolean {
  return /^[\p{sc=Kana}ー]+$/u.test(text);
}

/** Whether the match at `index` is probably part of an unknown word: "パン" in "パンダ". */
function isFragment(line: string, segments: Term[], index: number): boolean {
  const [previous, segment, next] = [segments[index - 1], segments[index], segments[index + 1]];
  const text = line.slice(segment?.start, segment?.end);
  // A loanword that continues in unknown letters is another word: "ホワイト" in "ホワイトニング".
  if (next && !next.form && isKatakana(text + line[next.start])) {
    return text.length < MIN_LOANWORD_PREFIX_LENGTH || !isFood(segment?.form?.conceptId ?? '');
  }
  const isBesideUnknown = [previous, next].some(neighbor => neighbor && !neighbor.form);
  return isBesideUnknown && getWeight(text) < MIN_ISOLATED_WEIGHT;
}

/** Leaves as printed the segments for which `isRejected` holds, and joins unknown neighbors. */
function rejectSegments(
  segments: Term[],
  isRejected: (conceptId: string, index: number) => boolean,
): Term[] {
  const terms: Term[] = [];
  for (const [index, { start, end, form }] of segments.entries()) {
    const previous = terms.at(-1);
    if (form && !isRejected(form.conceptId, index)) {
      terms.push({ start, end, form });
    } else if (previous && !previous.form) {
      previous.end = end;
    } else {
      terms.push({ start, end });
    }
  }
  return terms;
}

/** Segments a run of a script without spaces into the fewest known words. */
export function segmentRun(lexicon: Lexicon, line: string, token: Token): Term[] {
  const segments = findCheapestSegmentation(lexicon, line, token);
  const terms = rejectSegments(segments, (_, index) => isFragment(line, segments, index));
  // A rejected fragment takes its qualifier along: "大" in "大排档".
  return rejectSegments(
    terms,
    (conceptId, index) => !isFood(conceptId) && isFragment(line, terms, index),
  );
}
