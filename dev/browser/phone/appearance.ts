import type { i18n as I18n } from 'i18next';
import { Dimensions } from 'react-native';

/** react-native-web gives each outermost Text, and each TextInput, a `dir` attribute. */
const UNSCALED_TEXT_SELECTOR = '[dir="auto"]:not([data-font-scale])';

interface Fiber {
  return: Fiber | null;
  memoizedProps: Record<string, unknown> | null;
}

/**
 * Returns the prop `propName` of the nearest component above `element` that has it. React has no
 * public API for this, so only the screenshot variants depend on it.
 */
function findAncestorProp(element: Element, propName: string): unknown {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.[propName] !== undefined) {
      return fiber.memoizedProps[propName];
    }
  }
  return undefined;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const isScalable = findAncestorProp(element, 'allowFontScaling') !== false;
  const maxScale = Number(findAncestorProp(element, 'maxFontSizeMultiplier')) || Infinity;
  const scale = isScalable ? Math.min(fontScale, maxScale) : 1;
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.dataset.fontScale = String(scale);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
}

/** Simulates the system's text size, which react-native-web does not implement. */
export function simulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>(UNSCALED_TEXT_SELECTOR)
      .forEach(element => scaleText(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}

/** Changes the language of the interface alone, and returns the previous one. */
export async function setInterfaceLanguage(language: string): Promise<string> {
  const textElement = document.querySelector('[dir="auto"]');
  const i18n = textElement && (findAncestorProp(textElement, 'i18n') as I18n | undefined);
  if (!i18n) {
    throw new Error('The page shows no text inside an I18nextProvider');
  }
  const previousLanguage = i18n.language;
  await i18n.changeLanguage(language);
  return previousLanguage;
}
