import { JoinCodeStep } from '../../components/trips/JoinCodeStep';
import { PickNameStep } from '../../components/trips/PickNameStep';
import { useJoinFlow } from '../../hooks/trips/useJoinFlow';
import type { RootScreenProps } from '../../types/navigation';

export function JoinScreen({ route }: RootScreenProps<'Join'>) {
  const { invitation, pendingRequest, error, lookUpCode, joinAs, clearError } = useJoinFlow(
    route.params,
  );
  const linkedCode = route.params?.joinCode ?? '';

  return invitation ? (
    <PickNameStep
      invitation={invitation}
      pendingRequest={pendingRequest}
      error={error}
      onJoin={placeholderId => joinAs(invitation, placeholderId)}
    />
  ) : (
    <JoinCodeStep
      // Another link changes the params of this route, and its code replaces the typed one.
      key={linkedCode}
      initialCode={linkedCode}
      isLookingUp={pendingRequest !== null}
      lookUpError={error}
      onEdit={clearError}
      onSubmit={lookUpCode}
    />
  );
}
