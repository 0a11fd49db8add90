import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../domain/documents/trip';
import { listMemberActions, type MemberAction } from '../../hooks/members/memberActions';
import { useMemberManagement } from '../../hooks/members/useMemberManagement';
import type { TripLedger } from '../../types/tripLedger';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { RenameSheet } from '../settings/RenameSheet';
import { MemberRow } from './MemberRow';

/** A member's row, with the sheets for what the user may do with that member. */
export function ManagedMemberRow({ ledger, member }: { ledger: TripLedger; member: Member }) {
  const { t } = useTranslation('members');
  const management = useMemberManagement(ledger, member);
  const [openSheet, setOpenSheet] = useState<'actions' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const sheetActions: Record<MemberAction, SheetAction> = {
    rename: { label: t('rename.action'), icon: Pencil, onPress: () => setOpenSheet('rename') },
    undoPick: {
      label: t('undoPick.action'),
      description: t('undoPick.description', { placeholderName: member.placeholderName }),
      icon: Undo2,
      onPress: management.confirmUndoPick,
    },
    remove: {
      label: t('remove.action'),
      icon: UserMinus,
      destructive: true,
      onPress: management.confirmRemoval,
    },
  };
  const actions = listMemberActions(ledger, ledger.ownMemberId, member);

  return (
    <>
      <MemberRow
        ledger={ledger}
        member={member}
        isBusy={management.isBusy}
        onPress={actions.length > 0 ? () => setOpenSheet('actions') : undefined}
      />
      <ActionSheet
        visible={openSheet === 'actions' && actions.length > 0}
        onClose={closeSheet}
        title={member.name}
        actions={actions.map(action => sheetActions[action])}
      />
      <RenameSheet
        visible={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('rename.title', { name: member.name })}
        label={t('addByName.nameLabel')}
        currentName={member.name}
        validateName={management.validateNewName}
        onSave={management.renamePlaceholder}
      />
    </>
  );
}
