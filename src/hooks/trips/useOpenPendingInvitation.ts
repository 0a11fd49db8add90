import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { invitationLinkCleared } from '../../store/slices/linksSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';

/**
 * Opens Join for an invitation link, also one that arrived before the user signed in. Call it from
 * Trips, which stays mounted beneath every other screen of a signed-in user.
 */
export function useOpenPendingInvitation(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const joinCode = useAppSelector(state => state.links.invitationLink?.joinCode);

  useEffect(() => {
    if (joinCode) {
      navigation.navigate('Join', { joinCode });
      dispatch(invitationLinkCleared());
    }
  }, [dispatch, joinCode, navigation]);
}
