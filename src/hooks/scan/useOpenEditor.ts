import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { createId } from '../../services/createId';
import type { RootStackParamList } from '../../types/navigation';

const CAPTURE_ROUTE_NAMES: string[] = [
  'AddBill',
  'Scan',
  'Purchases',
] satisfies (keyof RootStackParamList)[];

/** Returns a function that replaces the capture screens with the editor, so Back skips them. */
export function useOpenEditor(): (params: RootStackParamList['BillEditor']) => void {
  const container = useContext(NavigationContainerRefContext);
  return useCallback(
    params => {
      const state = container?.getRootState();
      if (!container || !state) {
        return;
      }
      const routes = [
        ...state.routes.filter(({ name }) => !CAPTURE_ROUTE_NAMES.includes(name)),
        { key: `BillEditor-${createId()}`, name: 'BillEditor', params },
      ];
      container.dispatch({
        ...CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
        target: state.key,
      });
    },
    [container],
  );
}
