import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { PackCard } from '../../components/purchases/PackCard';
import { PassAction } from '../../components/purchases/PassAction';
import { PassCard } from '../../components/purchases/PassCard';
import { PassCreditNote } from '../../components/purchases/PassCreditNote';
import { PassTripPicker } from '../../components/purchases/PassTripPicker';
import { PastPurchases } from '../../components/purchases/PastPurchases';
import { PurchasesHeader } from '../../components/purchases/PurchasesHeader';
import { StoreNotice } from '../../components/purchases/StoreNotice';
import { usePurchaseActions } from '../../hooks/purchases/usePurchaseActions';
import { useResumeScan } from '../../hooks/purchases/useResumeScan';
import { useStorePrices } from '../../hooks/purchases/useStorePrices';
import { useOpenEditor } from '../../hooks/scan/useOpenEditor';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTrips } from '../../hooks/useTripData';
import type { RootScreenProps } from '../../types/navigation';

const MIN_UNSCROLLED_WINDOW_HEIGHT = 780;

export function PurchasesScreen({ route: { params = {} } }: RootScreenProps<'Purchases'>) {
  const { t } = useTranslation('purchases');
  const openEditor = useOpenEditor();
  const [selectedTripId, setSelectedTripId] = useState(params.tripId);
  const trip = useTrips()?.find(({ id }) => id === selectedTripId);
  const prices = useStorePrices();
  const actions = usePurchaseActions();
  const resumeScan = useResumeScan(params, actions.attempt);
  const isInsideTrip = trip !== undefined && trip.id === params.tripId;
  const isPassActive = trip?.passActive ?? false;
  const isShortWindow = useIsShortWindow(MIN_UNSCROLLED_WINDOW_HEIGHT);

  const resumeButton = resumeScan && <Button label={t('resumeScan')} onPress={resumeScan} />;
  const typeButton = isInsideTrip && !isPassActive && (
    <Button
      label={t('typeInstead')}
      icon={Keyboard}
      variant="text"
      size={isShortWindow ? 'small' : 'large'}
      onPress={() => openEditor({ tripId: trip.id })}
    />
  );

  return (
    <Screen
      header={<PurchasesHeader storeStatus={prices.status} isPassActive={isPassActive} />}
      footer={resumeButton ?? (isShortWindow && typeButton)}
    >
      <StoreNotice prices={prices} />
      <PassCard trip={trip}>
        {trip && <PassAction tripId={trip.id} prices={prices} actions={actions} />}
        <PassCreditNote />
        {!isInsideTrip && (
          <PassTripPicker
            hasSelection={trip !== undefined}
            disabled={actions.isBusy}
            onSelect={setSelectedTripId}
          />
        )}
      </PassCard>
      <PackCard isPassActive={isPassActive} prices={prices} actions={actions} />
      {!isShortWindow && typeButton}
      <PastPurchases />
    </Screen>
  );
}
