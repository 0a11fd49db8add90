import { getCategory, hasCategory, isFood } from '../concepts/categories';
import { PRODUCT_FORMS } from '../concepts/concepts';
import { getConceptId, hasWordClass, isNoun, type TermContext } from '../matching/term';
import { isNaturalHead } from '../parsing/relateNouns';

const MAX_FRAGMENT_LENGTH = 4;

/** Whether the word is a dish or a drink that the product cannot be made of: "CACHACA BARR." */
function isOtherFood(
  { conceptId, previousTerms, grammar }: TermContext,
  productId: string,
): boolean {
  return (
    hasCategory(conceptId, 'dish', 'drink') &&
    getCategory(conceptId) !== getCategory(productId) &&
    !hasWordClass(previousTerms.at(-1), 'connector') &&
    (grammar.isHeadFirst || !isNaturalHead(conceptId, productId))
  );
}

/** After a number, the word is a unit: "2 PERS." */
function isOtherGoods({ conceptId, previousTerms }: TermContext): boolean {
  return !isFood(conceptId) && conceptId !== 'flavour' && !previousTerms.at(-1)?.isLiteral;
}

/** After the product, a few letters match another kind of product only by chance: "AZEITE COMP". */
export function isChanceCompletion(context: TermContext): boolean {
  const { term, printedText, isGuess, previousTerms } = context;
  if (!isGuess || !isNoun(term) || printedText.replace('.', '').length > MAX_FRAGMENT_LENGTH) {
    return false;
  }
  const productId = getConceptId(previousTerms.find(other => isNoun(other) && !other.isGuess));
  const isProduct = !hasCategory(productId, 'general') && !PRODUCT_FORMS.has(productId);
  const isWholeWord = printedText.toLowerCase() === term.form?.key;
  return isProduct && (isOtherGoods(context) || (!isWholeWord && isOtherFood(context, productId)));
}
