import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Bill } from '../../../domain/documents/bill';

export function useOpenBill(tripId: string) {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openBill: ({ id: billId, kind }: Bill) =>
        navigation.navigate(kind === 'receipt' ? 'BillClaim' : 'BillBreakdown', { tripId, billId }),
      openBillEditor: ({ id: billId, kind }: Bill) =>
        navigation.navigate(kind === 'receipt' ? 'BillEditor' : 'AmountBill', { tripId, billId }),
    }),
    [navigation, tripId],
  );
}
