import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { Header } from '../common/Header';
import { ActingMemberPicker, type ActingMemberProps } from './ActingMemberPicker';
import { BillMenu } from './BillMenu';

export function ClaimHeader(actingMemberProps: ActingMemberProps) {
  const { t } = useTranslation('claim');
  const { bill, billKey, title } = useBillScope();
  const navigation = useNavigation();
  const breakdownAction = {
    label: t('menu.breakdown'),
    icon: Users,
    onPress: () => navigation.navigate('BillBreakdown', billKey),
  };
  return (
    <Header
      title={title}
      subtitle={bill.status === 'closed' ? t('close.closed') : undefined}
      trailing={<BillMenu screenActions={[breakdownAction]} />}
    >
      {bill.status === 'open' && <ActingMemberPicker {...actingMemberProps} />}
    </Header>
  );
}
