import { resolveFromRoot } from '../../../dev/stack/paths';
import { expectAccessible } from './accessibility';
import type { Phone } from './phone';
import type { PhoneOptions } from './phonePool';

const DEFAULT_VARIANT_NAMES = 'light,dark';

/** Longer than the app's animations, which run in JavaScript where Playwright cannot skip them. */
const ANIMATION_TIMEOUT_MS = 400;

export interface ScreenshotVariant {
  name: string;
  phoneOptions: PhoneOptions;
  /** Applied only while a picture is taken, so that specs can find elements by their English text. */
  interfaceLanguage?: string;
}

export const LIGHT_VARIANT: ScreenshotVariant = { name: 'light', phoneOptions: {} };

const VARIANTS: ScreenshotVariant[] = [
  LIGHT_VARIANT,
  { name: 'dark', phoneOptions: { colorScheme: 'dark' } },
  {
    name: 'narrow-german',
    phoneOptions: { viewport: { width: 320, height: 640 } },
    interfaceLanguage: 'de',
  },
  { name: 'large-text', phoneOptions: { settings: { fontScale: 2 } } },
];

/** Returns the variants that TABAWAY_SCREENSHOT_VARIANTS names: `all`, or a comma-separated list. */
export function listScreenshotVariants(): ScreenshotVariant[] {
  const setting = process.env.TABAWAY_SCREENSHOT_VARIANTS || DEFAULT_VARIANT_NAMES;
  if (setting === 'all') {
    return VARIANTS;
  }
  return setting.split(',').map(name => {
    const variant = VARIANTS.find(candidate => candidate.name === name.trim());
    if (!variant) {
      const knownNames = VARIANTS.map(candidate => candidate.name).join(', ');
      throw new Error(`TABAWAY_SCREENSHOT_VARIANTS names "${name}"; expected all, ${knownNames}`);
    }
    return variant;
  });
}

function setInterfaceLanguage({ page }: Phone, language: string): Promise<string> {
  return page.evaluate(value => window.phone.setInterfaceLanguage(value), language);
}

export async function saveScreenshot(phone: Phone, name: string, variant: ScreenshotVariant) {
  const previousLanguage =
    variant.interfaceLanguage && (await setInterfaceLanguage(phone, variant.interfaceLanguage));
  await phone.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await phone.page.screenshot({
    path: resolveFromRoot('test-results/screenshots', variant.name, `${name}.png`),
  });
  await expectAccessible(phone.page, name);
  if (previousLanguage) {
    await setInterfaceLanguage(phone, previousLanguage);
  }
}
