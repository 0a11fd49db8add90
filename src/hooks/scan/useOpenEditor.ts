import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { createId } from '../../services/createId';
import type { RootStackParamList } from '../../types/navigation';

const CAPTURE_ROUTE_NAMES: string[] = [
  'AddBill',
  'Scan',
  'Purchases',
] satisfies (keyof RootStackParamList)[];

/** Returns a function that replaces the capture screens with the editor, so Back skips them. */
export function useOpenEditor(): (params: RootStackParamList['BillEditor']) => void {
  const navigation = useNavigation();
  return useCallback(
    params =>
      navigation.dispatch(state => {
        const keptRoutes = state.routes.filter(({ name }) => !CAPTURE_ROUTE_NAMES.includes(name));
        return CommonActions.reset({
          ...state,
          index: keptRoutes.length,
          routes: [...keptRoutes, { key: `BillEditor-${createId()}`, name: 'BillEditor', params }],
        });
      }),
    [navigation],
  );
}
