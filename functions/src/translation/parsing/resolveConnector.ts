import {
  ARTICLE,
  CONJUNCTIONS,
  OF_CONNECTOR,
  STYLE_CONNECTOR,
  WITH_CONNECTOR,
} from '../concepts/concepts';
import { isContentWord, isNominal, type Phrase } from './phrase';

/** Connectors are short and occur in names, so one is translated only beside a known word. */
function isTranslatable(connector: Phrase, previous?: Phrase, next?: Phrase): boolean {
  // A capital with a dot may abbreviate any word: "C. POLLO" is "caldo de pollo".
  if (/^[A-Z]\.$/.test(connector.printedText)) {
    return previous !== undefined && previous.kind !== 'connector' && isNominal(next);
  }
  // The "s" of "Chef's salad" is no Croatian "with".
  if (/^['’´`]s$/i.test(connector.separator + connector.printedText)) {
    return false;
  }
  const isInSentence = /^[a-z]/.test(
    (isContentWord(previous) ? connector : next)?.printedText ?? '',
  );
  const continuesPhrase =
    isInSentence && [...CONJUNCTIONS, WITH_CONNECTOR, 'link_in'].includes(connector.conceptId);
  const needsBothSides =
    [OF_CONNECTOR, STYLE_CONNECTOR, ARTICLE].includes(connector.conceptId) ||
    (/^[a-z]{1,2}$/i.test(connector.printedText) && !continuesPhrase);
  return needsBothSides
    ? previous !== undefined && isContentWord(next)
    : isContentWord(next) || (isContentWord(previous) && next !== undefined);
}

/** Leaves a connector as printed if it is probably part of a name. */
export function resolveConnector(phrase: Phrase, index: number, phrases: Phrase[]): Phrase {
  if (
    phrase.kind === 'connector' &&
    !isTranslatable(phrase, phrases[index - 1], phrases[index + 1])
  ) {
    return { ...phrase, kind: 'printed' };
  }
  return phrase.conceptId === STYLE_CONNECTOR ? { ...phrase, conceptId: WITH_CONNECTOR } : phrase;
}
