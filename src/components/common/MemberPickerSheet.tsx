import { useMemberLabel } from '../../hooks/useMemberLabel';
import { Avatar, type AvatarMember } from './Avatar';
import { RadioRow } from './RadioRow';
import { Sheet, type SheetControlProps } from './Sheet';

interface MemberPickerSheetProps extends SheetControlProps {
  title: string;
  message?: string;
  members: readonly AvatarMember[];
  /** This member's name is marked "(you)". */
  ownMemberId?: string | null;
  selectedMemberId?: string | null;
  onSelect(memberId: string): void;
}

export function MemberPickerSheet({
  members,
  ownMemberId,
  selectedMemberId,
  onSelect,
  ...sheetProps
}: MemberPickerSheetProps) {
  const getMemberLabel = useMemberLabel(ownMemberId);
  return (
    <Sheet {...sheetProps}>
      {members.map(member => (
        <RadioRow
          key={member.id}
          title={getMemberLabel(member)}
          leading={<Avatar member={member} />}
          selected={member.id === selectedMemberId}
          onPress={() => {
            sheetProps.onClose();
            onSelect(member.id);
          }}
        />
      ))}
    </Sheet>
  );
}
