import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

export function TypeLinesButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('scan');
  return (
    <Button
      label={t('actions.typeLines')}
      icon={Keyboard}
      variant="textOnDark"
      size="small"
      onPress={onPress}
    />
  );
}
