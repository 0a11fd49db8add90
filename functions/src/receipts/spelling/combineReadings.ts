import type { ReceiptLanguage } from '../languages/receiptLanguage';
import type { Glyph } from '../recognition/glyph';
import type { StripReading } from '../recognition/recognizeGlyphs';
import { toSlot } from '../recognition/slots';
import { averageReadings } from './alignSlots';
import { MAX_CONTEXT_LENGTH } from './characterModel';
import { listCandidates, type Candidate } from './listCandidates';
import { listPositions } from './positions';
import { scoreContinuation } from './scoreContinuation';

interface Hypothesis {
  glyphs: Glyph[];
  text: string;
  score: number;
}

const BEAM_WIDTH = 6;

function extendHypothesis(
  { glyphs, text, score }: Hypothesis,
  { weight, ...glyph }: Candidate,
  language: ReceiptLanguage,
): Hypothesis {
  const { character } = glyph;
  if (character === '' || (character === ' ' && text.endsWith(' '))) {
    return { glyphs, text, score: score + Math.log(weight) };
  }
  return {
    glyphs: [...glyphs, glyph],
    text: text + character,
    score:
      score +
      Math.log(weight) +
      scoreContinuation(text.slice(-MAX_CONTEXT_LENGTH), character, language),
  };
}

/** Of `hypotheses` that end alike, only the best can still win. */
function pruneBeam(hypotheses: Hypothesis[]): Hypothesis[] {
  const bestByEnding = new Map<string, Hypothesis>();
  for (const hypothesis of hypotheses.toSorted((a, b) => b.score - a.score)) {
    const ending = hypothesis.text.slice(-MAX_CONTEXT_LENGTH);
    if (!bestByEnding.has(ending)) {
      bestByEnding.set(ending, hypothesis);
    }
  }
  return [...bestByEnding.values()].slice(0, BEAM_WIDTH);
}

/**
 * Finds by beam search the text that both models' `readings` of a strip and the words of `language`
 * support best. A model has read each of its characters, or its homoglyph, at that position.
 */
export function combineReadings(
  readings: StripReading[],
  lineHeight: number,
  language: ReceiptLanguage,
): Glyph[] {
  const paddleReadings = readings.map(reading => reading.paddleGlyphs.map(toSlot));
  const letterReadings = readings.map(reading => reading.letterSlots);
  const positions = listPositions(
    averageReadings(paddleReadings, lineHeight),
    averageReadings(letterReadings, lineHeight),
    lineHeight,
  );
  let beam: Hypothesis[] = [{ glyphs: [], text: '', score: 0 }];
  for (const index of positions.keys()) {
    const candidates = listCandidates(positions, index, language.script);
    beam = pruneBeam(
      beam.flatMap(hypothesis =>
        candidates.map(candidate => extendHypothesis(hypothesis, candidate, language)),
      ),
    );
  }
  return beam[0]!.glyphs;
}
