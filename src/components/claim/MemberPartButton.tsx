import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { MemberCost } from '../../../domain/bills/memberCosts';
import { summarizeAdjustments } from '../../hooks/claim/summarizeAdjustments';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { MAX_PINNED_FONT_SCALE } from './pinnedText';

interface MemberPartButtonProps {
  memberId: string;
  /** Undefined for a member with no part in the bill. */
  cost: MemberCost | undefined;
  style?: StyleProp<ViewStyle>;
}

/** "Your part, with 1.83 tip". It opens the breakdown at that member. */
export function MemberPartButton({ memberId, cost, style }: MemberPartButtonProps) {
  const { t } = useTranslation('claim');
  const { billKey, ownMemberId, getMember } = useBillScope();
  const { formatAmount, formatMoney, formatHomeEstimate } = useBillFormat();
  const navigation = useNavigation();

  const total = cost?.total ?? 0;
  const homeEstimate = formatHomeEstimate(total);
  const adjustments = summarizeAdjustments(cost?.adjustments ?? []);
  const caption = t(`part.${memberId === ownMemberId ? 'own' : 'other'}.${adjustments.kind}`, {
    name: getMember(memberId).name,
    amount: formatAmount(adjustments.amount),
  });

  return (
    <Touchable
      accessibilityHint={t('part.hint')}
      onPress={() => navigation.navigate('BillBreakdown', { ...billKey, memberId })}
      style={style}
    >
      <Row gap={2}>
        <AppText
          variant="secondary"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.caption}
        >
          {caption}
        </AppText>
        <Icon icon={ChevronRight} color="textSecondary" size={14} />
      </Row>
      <View style={styles.amounts}>
        <AppText variant="total" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {formatMoney(total)}
        </AppText>
        {homeEstimate !== undefined && (
          <AppText
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {homeEstimate}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
