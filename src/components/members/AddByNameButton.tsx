import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../common/Button';
import { AddByNameSheet } from './AddByNameSheet';

interface AddByNameButtonProps {
  tripId: string;
  style?: StyleProp<ViewStyle>;
}

export function AddByNameButton({ tripId, style }: AddByNameButtonProps) {
  const { t } = useTranslation('members');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('addByName.title')}
        icon={Plus}
        variant="tint"
        size="small"
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      <AddByNameSheet tripId={tripId} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
