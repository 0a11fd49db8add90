import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Icon } from '../common/Icon';
import { SettingsRow } from './SettingsRow';

export function PrivacyPolicyRow({ url }: { url: string }) {
  const { t } = useTranslation('settings');
  const { operatingSystem } = useServices();
  const { showError } = useToast();
  return (
    <SettingsRow
      role="link"
      icon={ShieldCheck}
      title={t('privacyPolicy')}
      trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
      onPress={() => operatingSystem.openUrl(url).catch(showError)}
    />
  );
}
