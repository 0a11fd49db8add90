import { MIN_TOUCH_SIZE, spacing } from '../../constants/layout';

export const STEPPER_COUNT_WIDTH = 38;

const STEPPER_WIDTH = 2 * MIN_TOUCH_SIZE + STEPPER_COUNT_WIDTH;
const MIN_STATUS_WIDTH = 64;
const DIGIT_WIDTH = 8;
const AVATAR_STEP = 22;
const AVATAR_OVERLAP = 8;
const UNIT_COUNT_WIDTH = 26;

const MAX_INLINE_SPLIT_QUANTITY = 3;
const MAX_INLINE_SPLIT_LABEL_LENGTH = 10;
const MIN_INLINE_SPLIT_WINDOW_WIDTH = 375;
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

export interface LineLayout {
  /** 'inline' is beside the stepper, where it leaves room for two avatars only. */
  splitButton: 'none' | 'inline' | 'ownRow';
  /** The claimers get a row of their own, above the stepper. */
  isStacked: boolean;
  avatarAreaWidth: number;
}

interface LineContent {
  qty: number;
  amountText: string;
  splitLabel: string;
}

/** Takes no claims into account, so that no claim moves a card's controls. */
export function getLineLayout(
  { qty, amountText, splitLabel }: LineContent,
  { width, fontScale }: { width: number; fontScale: number },
): LineLayout {
  const isStacked = fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const contentWidth = width - 4 * spacing.gutter;
  // The status can show a part of the amount, which must not break across lines.
  const statusWidth = Math.max(MIN_STATUS_WIDTH, amountText.length * DIGIT_WIDTH) * fontScale;
  const avatarAreaWidth = contentWidth - statusWidth - (isStacked ? 0 : STEPPER_WIDTH);
  if (qty === 1) {
    return { splitButton: 'none', isStacked, avatarAreaWidth };
  }
  const fitsInline =
    !isStacked &&
    qty <= MAX_INLINE_SPLIT_QUANTITY &&
    splitLabel.length <= MAX_INLINE_SPLIT_LABEL_LENGTH &&
    width / fontScale >= MIN_INLINE_SPLIT_WINDOW_WIDTH;
  return { splitButton: fitsInline ? 'inline' : 'ownRow', isStacked, avatarAreaWidth };
}

/** Returns the `maxCount` of an AvatarStack in `areaWidth`. A count above 1 widens its avatar. */
export function getMaxAvatarCount(unitCounts: readonly number[], areaWidth: number): number {
  function getStackWidth(circleCount: number): number {
    const avatarCount = circleCount < unitCounts.length ? circleCount - 1 : circleCount;
    const wideCount = unitCounts.slice(0, avatarCount).filter(count => count > 1).length;
    return AVATAR_OVERLAP + circleCount * AVATAR_STEP + wideCount * UNIT_COUNT_WIDTH;
  }

  let circleCount = unitCounts.length;
  while (circleCount > 2 && getStackWidth(circleCount) > areaWidth) {
    circleCount -= 1;
  }
  return circleCount;
}
