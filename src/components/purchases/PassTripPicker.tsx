import Luggage from 'lucide-react-native/icons/luggage';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrips } from '../../hooks/useTripData';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface PassTripPickerProps {
  hasSelection: boolean;
  disabled: boolean;
  onSelect(tripId: string): void;
}

/** Chooses the trip of a pass when Purchases was opened outside a trip. */
export function PassTripPicker({ hasSelection, disabled, onSelect }: PassTripPickerProps) {
  const { t } = useTranslation('purchases');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openTrips = (useTrips() ?? []).filter(trip => trip.status === 'open');

  function selectTrip(tripId: string) {
    onSelect(tripId);
    setIsSheetVisible(false);
  }

  if (openTrips.length === 0) {
    return <Banner tone="info" title={t('trips.noneTitle')} message={t('trips.noneMessage')} />;
  }
  return (
    <>
      <Button
        label={t(hasSelection ? 'trips.change' : 'trips.choose')}
        variant={hasSelection ? 'text' : 'accent'}
        size={hasSelection ? 'small' : 'large'}
        disabled={disabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('trips.sheetTitle')}
      >
        {openTrips.map(({ id, name, passActive, activeMemberIds }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={
              passActive
                ? t('trips.hasPass')
                : t('trips.memberCount', { count: activeMemberIds.length })
            }
            leading={<IconTile icon={passActive ? Ticket : Luggage} size={40} />}
            trailing={null}
            disabled={passActive}
            onPress={() => selectTrip(id)}
          />
        ))}
      </Sheet>
    </>
  );
}
