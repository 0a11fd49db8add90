import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import { Avatar, AVATAR_SIZES, type AvatarMember } from './Avatar';
import { Button } from './Button';
import { CheckboxRow } from './CheckboxRow';
import { Divider } from './Divider';
import { IconTile } from './IconTile';
import { Sheet, type SheetControlProps } from './Sheet';

interface MultiMemberPickerSheetProps extends SheetControlProps {
  title: string;
  message?: string;
  members: readonly AvatarMember[];
  /** This member's name is marked "(you)". */
  ownMemberId?: string | null;
  initialMemberIds: readonly string[];
  /** Defaults to "Done". */
  getConfirmLabel?(selectedCount: number): string;
  /** Receives the ids in the order of `members`. */
  onConfirm(memberIds: string[]): void;
}

export function MultiMemberPickerSheet({
  members,
  ownMemberId,
  initialMemberIds,
  getConfirmLabel,
  onConfirm,
  ...sheetProps
}: MultiMemberPickerSheetProps) {
  const { t } = useTranslation();
  const getMemberLabel = useMemberLabel(ownMemberId);
  const [editedIds, setEditedIds] = useState<readonly string[] | null>(null);
  const allIds = members.map(member => member.id);
  const selectedIds = allIds.filter(id => (editedIds ?? initialMemberIds).includes(id));

  function setMemberChecked(memberId: string, checked: boolean) {
    setEditedIds(checked ? [...selectedIds, memberId] : selectedIds.filter(id => id !== memberId));
  }

  function confirmSelection() {
    sheetProps.onClose();
    onConfirm(selectedIds);
  }

  return (
    <Sheet
      {...sheetProps}
      onClosed={() => setEditedIds(null)}
      footer={
        <Button
          label={getConfirmLabel?.(selectedIds.length) ?? t('actions.done')}
          disabled={selectedIds.length === 0}
          onPress={confirmSelection}
        />
      }
    >
      <CheckboxRow
        title={t('memberPicker.everyone')}
        value={t('memberPicker.selectedCount', {
          selectedCount: selectedIds.length,
          totalCount: allIds.length,
        })}
        leading={<IconTile icon={Users} size={AVATAR_SIZES.medium} />}
        checked={selectedIds.length === allIds.length}
        onChange={checked => setEditedIds(checked ? allIds : [])}
      />
      <Divider />
      {members.map(member => (
        <CheckboxRow
          key={member.id}
          title={getMemberLabel(member)}
          leading={<Avatar member={member} />}
          checked={selectedIds.includes(member.id)}
          onChange={checked => setMemberChecked(member.id, checked)}
        />
      ))}
    </Sheet>
  );
}
