import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../../domain/documents/trip';
import { spacing } from '../../constants/layout';
import type { AmountBillEditor } from '../../hooks/editor/useAmountBillEditor';
import { useFormat } from '../../hooks/useFormat';
import { Avatar } from '../common/Avatar';
import { Button, type ButtonAction } from '../common/Button';
import { Card } from '../common/Card';
import { CheckboxRow } from '../common/CheckboxRow';
import { Divider } from '../common/Divider';
import { Row } from '../common/Row';
import { CustomShareRow } from './CustomShareRow';

export function ParticipantCard({ editor }: { editor: AmountBillEditor }) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatAmount } = useFormat();
  const { form, values, split, details, remainderShares, setParticipation } = editor;
  const { members, ownMemberId } = details;
  const isEqual = values.splitMode === 'equal';
  const getName = (member: Member) => (member.id === ownMemberId ? t('common:you') : member.name);

  function getShortcut(): ButtonAction | null {
    if (isEqual && members.length > 2) {
      const includesEveryone = split.shares.length === members.length;
      const memberIds = members.map(member => member.id);
      return {
        label: t(includesEveryone ? 'split.selectNone' : 'split.selectAll'),
        onPress: () => setParticipation(memberIds, !includesEveryone),
      };
    }
    return remainderShares.length > 0
      ? { label: t('split.assignRemainder'), onPress: editor.assignRemainder }
      : null;
  }

  function renderEqualShare(member: Member) {
    const share = split.shares.find(({ memberId }) => memberId === member.id);
    return (
      <CheckboxRow
        key={member.id}
        leading={<Avatar member={member} />}
        title={getName(member)}
        amount={share && formatAmount(share.amount, values.currency)}
        checked={share !== undefined}
        onChange={isChecked => setParticipation([member.id], isChecked)}
      />
    );
  }

  function renderCustomShare(member: Member, index: number) {
    return (
      <CustomShareRow
        key={member.id}
        form={form}
        currency={values.currency}
        member={member}
        isOwnShare={member.id === ownMemberId}
        nextMemberId={members[index + 1]?.id}
      />
    );
  }

  const shortcut = getShortcut();
  return (
    <Card padding="horizontal">
      <View style={styles.shares}>
        {members.map(isEqual ? renderEqualShare : renderCustomShare)}
      </View>
      <Divider />
      <Row wrap justify="space-between" style={styles.actions}>
        <Button
          icon={UserPlus}
          label={t('split.addByName')}
          variant="text"
          size="small"
          onPress={editor.openAddByName}
        />
        {shortcut && <Button {...shortcut} variant="text" size="small" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shares: { paddingVertical: 6 },
  actions: { rowGap: 0, marginHorizontal: -spacing.xs, paddingVertical: 2 },
});
