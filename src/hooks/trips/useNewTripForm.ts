import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { createId } from '../../services/createId';
import { useCreateTripMutation } from '../../store/api/tripsApi';
import { SELECTABLE_CURRENCIES } from '../../utils/displayNames';
import { useDiscardGuard } from '../useDiscardGuard';
import { useErrorMessage } from '../useErrorMessage';
import { useServices } from '../useServices';
import { useTrips } from '../useTripData';
import { useTripNavigation } from '../useTripNavigation';
import { useWaitForTrip } from './useWaitForTrip';

const DEFAULT_CURRENCY = 'EUR';

/** The currency of the phone's region, then those of the user's trips. */
function useSuggestedCurrencies(): string[] {
  const { operatingSystem } = useServices();
  const tripCurrencies = useTrips()?.map(trip => trip.homeCurrency) ?? [];
  return [operatingSystem.getCurrency() ?? '', ...tripCurrencies].filter(currency =>
    SELECTABLE_CURRENCIES.includes(currency),
  );
}

export function useNewTripForm() {
  const navigation = useNavigation();
  const { openTripHome } = useTripNavigation();
  const getErrorMessage = useErrorMessage();
  const waitForTrip = useWaitForTrip();
  const [createTrip] = useCreateTripMutation();
  // One id for the form's lifetime, so that a retry after a lost response creates no second trip.
  const [tripId] = useState(createId);
  const suggestedCurrencies = useSuggestedCurrencies();
  const [homeCurrency, setHomeCurrency] = useState(suggestedCurrencies[0] ?? DEFAULT_CURRENCY);
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { name: '' } });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const submitTrip = handleSubmit(async ({ name }) => {
    try {
      await createTrip({ tripId, name, homeCurrency }).unwrap();
      await waitForTrip(tripId);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
      return;
    }
    if (navigation.isFocused()) {
      allowLeaving();
      // The trip goes beneath Invite, so that Back and Done both lead to it.
      openTripHome(tripId);
      navigation.navigate('Invite', { tripId });
    }
  });

  return {
    control,
    homeCurrency,
    setHomeCurrency,
    suggestedCurrencies,
    submitTrip,
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
  };
}
