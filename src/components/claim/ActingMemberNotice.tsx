import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMemberColor } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import type { ActingMemberProps } from './ActingMemberPicker';
import { MAX_PINNED_FONT_SCALE } from './pinnedText';

/** A bar in the acting member's colour, shown while the taps are for someone else. */
export function ActingMemberNotice({ actingMemberId, onSelectMember }: ActingMemberProps) {
  const { t } = useTranslation('claim');
  const { ownMemberId, getMember } = useBillScope();
  if (actingMemberId === ownMemberId) {
    return null;
  }
  const { name, colorIndex } = getMember(actingMemberId);
  return (
    <Row style={[styles.bar, { backgroundColor: getMemberColor(colorIndex) }]}>
      <AppText
        variant="label"
        color="onDark"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.message}
      >
        {t('claimFor.acting', { name })}
      </AppText>
      <Touchable onPress={() => onSelectMember(ownMemberId)} style={styles.button}>
        <AppText
          variant="label"
          color="onDark"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.buttonLabel}
        >
          {t('claimFor.switchBack')}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
  message: { flex: 1, marginVertical: spacing.xs },
  button: { justifyContent: 'center' },
  buttonLabel: { textDecorationLine: 'underline' },
});
