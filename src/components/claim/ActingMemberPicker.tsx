import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { MemberPickerSheet } from '../common/MemberPickerSheet';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { AddByNameSheet } from '../members/AddByNameSheet';
import { MAX_PINNED_FONT_SCALE } from './pinnedText';

export interface ActingMemberProps {
  actingMemberId: string;
  onSelectMember(memberId: string): void;
}

/** "Claim for…": a chip for each member. The label opens the same choice as a list. */
export function ActingMemberPicker({ actingMemberId, onSelectMember }: ActingMemberProps) {
  const { t } = useTranslation(['claim', 'common']);
  const { billKey, activeMembers, ownMemberId } = useBillScope();
  const [isListOpen, setIsListOpen] = useState(false);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<string, number>());

  useEffect(() => {
    if (actingMemberId === ownMemberId) {
      scrollView.current?.scrollTo({ x: 0 });
    }
  }, [actingMemberId, ownMemberId]);

  function selectFromList(memberId: string) {
    onSelectMember(memberId);
    scrollView.current?.scrollTo({ x: chipOffsets.current.get(memberId), animated: false });
  }

  return (
    <Row gap={0} style={styles.picker}>
      <Touchable onPress={() => setIsListOpen(true)} style={styles.label}>
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {t('claimFor.label')}
        </AppText>
      </Touchable>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollsToTop={false}
        contentContainerStyle={styles.content}
      >
        <Row role="radiogroup" aria-label={t('claimFor.label')} gap={6}>
          {activeMembers.map(member => (
            <View
              key={member.id}
              onLayout={event => chipOffsets.current.set(member.id, event.nativeEvent.layout.x)}
            >
              <Chip
                label={member.id === ownMemberId ? t('common:you') : member.name}
                leading={<Avatar member={member} size="small" />}
                selected={member.id === actingMemberId}
                onPress={() => onSelectMember(member.id)}
              />
            </View>
          ))}
        </Row>
        <IconButton
          icon={UserPlus}
          label={t('claimFor.addPerson')}
          onPress={() => setIsAddSheetOpen(true)}
        />
      </ScrollView>
      <MemberPickerSheet
        visible={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t('claimFor.label')}
        message={t('claimFor.message')}
        members={activeMembers}
        ownMemberId={ownMemberId}
        selectedMemberId={actingMemberId}
        onSelect={selectFromList}
      />
      <AddByNameSheet
        tripId={billKey.tripId}
        visible={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { paddingBottom: spacing.sm },
  label: { maxWidth: '40%', justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: 6 },
  content: { alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
});
