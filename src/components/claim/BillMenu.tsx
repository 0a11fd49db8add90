import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Image from 'lucide-react-native/icons/image';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillActions } from '../../hooks/claim/useBillActions';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

interface BillMenuProps {
  /** Listed before the actions that every screen of a bill has. */
  screenActions?: readonly SheetAction[];
  onDark?: boolean;
}

/** The header's "more" button with its sheet. Renders nothing when there is no action. */
export function BillMenu({ screenActions = [], onDark = false }: BillMenuProps) {
  const { t } = useTranslation(['claim', 'common']);
  const { bill, title, canManage } = useBillScope();
  const { editBill, reopenBill, deleteBill } = useBillActions();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const actions = [...screenActions];
  if (bill.imageKeys.length > 0) {
    actions.push({
      label: t('menu.pictures'),
      icon: Image,
      onPress: () => navigation.navigate('BillPictures', { imageKeys: bill.imageKeys }),
    });
  }
  if (canManage && bill.status === 'closed') {
    actions.push({ label: t('menu.reopen'), icon: LockOpen, onPress: reopenBill });
  }
  if (canManage) {
    actions.push(
      { label: t('menu.edit'), icon: Pencil, onPress: editBill },
      { label: t('menu.delete'), icon: Trash, destructive: true, onPress: deleteBill },
    );
  }
  if (actions.length === 0) {
    return null;
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        variant={onDark ? 'textOnDark' : 'text'}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={canManage ? undefined : t('menu.notManager')}
        actions={actions}
      />
    </>
  );
}
