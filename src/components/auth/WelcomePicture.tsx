import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { lightColors } from '../../constants/colors';
import { radius, spacing } from '../../constants/layout';
import { lightTheme } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { ThemeContext } from '../../hooks/useTheme';
import { AppText, type AppTextProps } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

const CARD_WIDTH = 296;
const CURRENCY = 'EUR';
const MEMBERS = ['A', 'M', 'S', 'J'].map((name, colorIndex) => ({ id: name, name, colorIndex }));

// Greek is not an interface language, so the translation differs from the print for every reader.
const LINES = [
  { key: 'salad', original: 'Χωριάτικη σαλάτα', amount: 900, memberIds: ['A', 'M', 'S'] },
  { key: 'octopus', original: 'Χταπόδι σχάρας', amount: 1700, memberIds: ['A', 'J'] },
  { key: 'lemonade', original: 'Σπιτική λεμονάδα', amount: 450, memberIds: ['M'] },
] as const;

/** Member A's part: a third of the salad and half of the octopus. */
const OWN_PART = 1150;

/** A printed receipt behind its translated, claimed lines. It is the same in both themes. */
export function WelcomePicture({ compact }: { compact: boolean }) {
  const { t } = useTranslation(['auth', 'common']);
  const { formatAmount, formatMoney, getLanguageName } = useFormat();
  const lines = compact ? LINES.slice(0, 2) : LINES;
  return (
    <ThemeContext value={lightTheme}>
      <View
        accessible
        role="img"
        aria-label={t('picture.label')}
        style={[styles.frame, !compact && styles.tallFrame]}
      >
        {!compact && <PrintedReceipt />}
        <View aria-hidden style={styles.card}>
          <Row gap={6} style={styles.caption}>
            <Icon icon={Languages} color="accentText" size={14} />
            <PictureText variant="caption" color="accentText">
              {t('common:translatedFrom', { language: getLanguageName('el') })}
            </PictureText>
          </Row>
          {lines.map(({ key, original, amount, memberIds }) => (
            <Row key={key} style={styles.line}>
              <View style={styles.lineTexts}>
                <PictureText variant="label">{t(`picture.${key}`)}</PictureText>
                <PictureText variant="secondary" color="textSecondary">
                  {original}
                </PictureText>
              </View>
              <AvatarStack
                members={MEMBERS.filter(member => memberIds.some(id => id === member.id))}
              />
              <PictureText variant="label" align="right" tabular style={styles.amount}>
                {formatAmount(amount, CURRENCY)}
              </PictureText>
            </Row>
          ))}
        </View>
        <View aria-hidden style={styles.total}>
          <PictureText variant="label" color="onHighlight">
            {t('picture.ownPart', { amount: formatMoney(OWN_PART, CURRENCY) })}
          </PictureText>
        </View>
      </View>
    </ThemeContext>
  );
}

function PictureText(props: AppTextProps) {
  return <AppText {...props} allowFontScaling={false} numberOfLines={1} />;
}

function PrintedReceipt() {
  return (
    <View style={styles.paper}>
      <Svg width={168} height={236} strokeLinecap="round">
        <Path
          d={`M0 6a6 6 0 0 1 6-6h156a6 6 0 0 1 6 6v230${'l-12-8-12 8'.repeat(7)}z`}
          fill={lightColors.onDarkSecondary}
        />
        <Path d="M58 18h52" stroke={lightColors.primary} strokeWidth={6} />
        <Path
          d="M18 38h70m42 0h20M18 56h52m60 0h20M18 74h80M18 92h60M18 110h72M18 128h48M18 146h66"
          stroke={lightColors.primary}
          strokeWidth={4}
          opacity={0.35}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: CARD_WIDTH, alignSelf: 'center' },
  tallFrame: { maxWidth: CARD_WIDTH + 28, paddingTop: 52 },
  paper: { position: 'absolute', top: 4, left: 4, transform: [{ rotate: '-8deg' }] },
  card: {
    width: '100%',
    maxWidth: CARD_WIDTH,
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: lightColors.card,
    boxShadow: `0 10px 28px ${lightColors.scrim}`,
  },
  caption: { paddingVertical: spacing.cardGap },
  line: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: lightColors.muted },
  lineTexts: { flex: 1 },
  amount: { minWidth: 40 },
  total: {
    alignSelf: 'flex-end',
    marginTop: -spacing.gutter,
    marginRight: spacing.gutter,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.pill,
    backgroundColor: lightColors.highlight,
  },
});
