import LogOut from 'lucide-react-native/icons/log-out';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { DeleteAccountSheet } from '../../components/settings/DeleteAccountSheet';
import { PrivacyPolicyRow } from '../../components/settings/PrivacyPolicyRow';
import { ProfileSettings } from '../../components/settings/ProfileSettings';
import { SettingsHeader } from '../../components/settings/SettingsHeader';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useSignOut } from '../../hooks/settings/useSignOut';
import { useServices } from '../../hooks/useServices';
import { useAccount, useUser } from '../../hooks/useSession';
import type { TabScreenProps } from '../../types/navigation';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const user = useUser();
  const account = useAccount();
  const { privacyPolicyUrl } = useServices().settings;
  const confirmSignOut = useSignOut();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  // The navigator replaces this screen as soon as the session ends.
  if (!user || !account) {
    return null;
  }

  return (
    <Screen header={<SettingsHeader displayName={user.displayName} email={account.email} />}>
      <SyncBanner />
      <ProfileSettings displayName={user.displayName} />
      <SectionTitle title={t('sections.scans')} />
      <RowGroup>
        <SettingsRow
          icon={Ticket}
          title={t('purchases.label')}
          value={t('purchases.scansLeft', { count: user.freeScansLeft + user.packScansLeft })}
          onPress={() => navigation.navigate('Purchases')}
        />
      </RowGroup>
      <SectionTitle title={t('sections.account')} />
      <RowGroup>
        {privacyPolicyUrl !== '' && <PrivacyPolicyRow url={privacyPolicyUrl} />}
        <SettingsRow
          icon={LogOut}
          title={t('signOut.action')}
          trailing={null}
          onPress={confirmSignOut}
        />
        <SettingsRow
          destructive
          icon={Trash}
          title={t('deleteAccount.action')}
          trailing={null}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </RowGroup>
      <DeleteAccountSheet visible={isDeleteSheetOpen} onClose={() => setIsDeleteSheetOpen(false)} />
    </Screen>
  );
}
