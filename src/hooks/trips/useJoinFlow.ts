import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { InvitationPreview } from '../../../domain/protocol/callables';
import { type ErrorCode, type ErrorInfo, toErrorInfo } from '../../../domain/protocol/errors';
import { useJoinTripMutation, usePreviewInvitationMutation } from '../../store/api/tripsApi';
import type { RootStackParamList } from '../../types/navigation';
import { useTrips } from '../useTripData';
import { useTripNavigation } from '../useTripNavigation';
import { useWaitForTrip } from './useWaitForTrip';

export interface Invitation extends InvitationPreview {
  joinCode: string;
}

/** `placeholderId` is null for "I'm new". */
export type JoinRequest = { type: 'lookUp' } | { type: 'join'; placeholderId: string | null };

const STALE_PREVIEW_CODES: readonly ErrorCode[] = ['placeholderTaken', 'memberNotFound'];

/** Looks up a code, then joins its trip. A code in `routeParams` is looked up at once. */
export function useJoinFlow(routeParams: RootStackParamList['Join']) {
  const navigation = useNavigation();
  const { openTripHome } = useTripNavigation();
  const trips = useTrips();
  const waitForTrip = useWaitForTrip();
  const [previewInvitation] = usePreviewInvitationMutation();
  const [joinTrip] = useJoinTripMutation();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const [pendingRequest, setPendingRequest] = useState<JoinRequest | null>(null);
  const [error, setError] = useState<ErrorInfo | null>(null);
  const latestRequest = useRef<JoinRequest | null>(null);

  /** False once the user has left the screen, or another link has started a newer request. */
  function isCurrent(request: JoinRequest): boolean {
    return latestRequest.current === request && navigation.isFocused();
  }

  async function runRequest(request: JoinRequest, send: () => Promise<void>): Promise<void> {
    latestRequest.current = request;
    setPendingRequest(request);
    setError(null);
    const requestError = await send().then(() => null, toErrorInfo);
    if (isCurrent(request)) {
      setError(requestError);
      setPendingRequest(null);
    }
  }

  async function openTrip(request: JoinRequest, tripId: string): Promise<void> {
    await waitForTrip(tripId);
    if (isCurrent(request)) {
      openTripHome(tripId);
    }
  }

  async function loadInvitation(request: JoinRequest, joinCode: string): Promise<void> {
    const preview = await previewInvitation({ joinCode }).unwrap();
    if (preview.isAlreadyMember) {
      await openTrip(request, preview.tripId);
    } else if (isCurrent(request)) {
      setInvitation({ ...preview, joinCode });
    }
  }

  function lookUpCode(joinCode: string): Promise<void> {
    const request: JoinRequest = { type: 'lookUp' };
    setInvitation(null);
    // One of the user's own trips opens without the server, and so also offline.
    const ownTrip = trips?.find(trip => trip.joinCode === joinCode);
    return runRequest(request, () =>
      ownTrip ? openTrip(request, ownTrip.id) : loadInvitation(request, joinCode),
    );
  }

  function joinAs({ joinCode, tripId }: Invitation, placeholderId: string | null): Promise<void> {
    const request: JoinRequest = { type: 'join', placeholderId };
    return runRequest(request, async () => {
      try {
        await joinTrip({ joinCode, placeholderId }).unwrap();
      } catch (joinError) {
        if (STALE_PREVIEW_CODES.includes(toErrorInfo(joinError).code)) {
          await loadInvitation(request, joinCode);
        }
        throw joinError;
      }
      await openTrip(request, tripId);
    });
  }

  const lookUpLinkedCode = useEffectEvent(lookUpCode);
  useEffect(() => {
    if (routeParams?.joinCode) {
      lookUpLinkedCode(routeParams.joinCode);
    }
  }, [routeParams]);

  return {
    invitation,
    pendingRequest,
    error,
    lookUpCode,
    joinAs,
    clearError: () => setError(null),
  };
}
