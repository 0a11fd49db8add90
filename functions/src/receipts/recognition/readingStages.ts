import type { Script } from '../languages/receiptLanguage';
import type { StripView } from './recognizeWithTesseract';
import { getRelativeWidth, type TextRegion } from './textRegion';

/** Further views of a strip, read if the vote so far has a letter below `sufficientConfidence`. */
export interface ReadingStage {
  views: StripView[];
  sufficientConfidence: number;
  /** Matches the characters that these views distort, and so cannot vote for. */
  distortedPattern?: RegExp;
}

const LINE_VIEW = { heightFactor: 1.15, stretch: 1.15, padding: 12, isRawLine: false };
/** Has room for the marks above and below Thai letters. */
const TALL_VIEW = { heightFactor: 1.3, stretch: 1, padding: 4, isRawLine: true };
const CONDENSED_VIEW = { heightFactor: 1, stretch: 1.3, padding: 10, isRawLine: true };
const DOUBLE_WIDTH_VIEW = { heightFactor: 1.2, stretch: 0.6, padding: 4, isRawLine: true };

const LABEL_STAGE = { views: [LINE_VIEW, DOUBLE_WIDTH_VIEW], sufficientConfidence: 0.6 };
const NAME_STAGES = [
  { views: [LINE_VIEW], sufficientConfidence: 0.93 },
  { views: [TALL_VIEW, CONDENSED_VIEW], sufficientConfidence: 0.85 },
];
const HALF_WIDTH_STAGE = {
  views: [
    { heightFactor: 1, stretch: 1.9, padding: 10, isRawLine: true },
    { heightFactor: 1.1, stretch: 1.65, padding: 12, isRawLine: false },
  ],
  sufficientConfidence: 0.7,
  distortedPattern: /[\p{sc=Han}\p{sc=Hiragana}]/u,
};
/** In line heights. Longer text is prose, or a keyword that is found despite one wrong letter. */
const MAX_KEYWORD_WIDTH = 4.5;

export function listLabelStages(region: TextRegion): ReadingStage[] {
  return getRelativeWidth(region) < MAX_KEYWORD_WIDTH ? [LABEL_STAGE] : [];
}

export function listNameStages({ hasHalfWidthForms }: Script): ReadingStage[] {
  return hasHalfWidthForms ? [...NAME_STAGES, HALF_WIDTH_STAGE] : NAME_STAGES;
}
