import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Coins from 'lucide-react-native/icons/coins';
import Luggage from 'lucide-react-native/icons/luggage';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTripCreator } from '../../../domain/permissions';
import { useNameValidators } from '../../hooks/members/useNameValidators';
import { useTripSettings } from '../../hooks/members/useTripSettings';
import type { TripLedger } from '../../types/tripLedger';
import { CurrencyPickerSheet } from '../common/CurrencyPickerSheet';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { RenameSheet } from '../settings/RenameSheet';
import { SectionNote } from '../settings/SectionNote';
import { SettingsRow } from '../settings/SettingsRow';

/** The creator edits these settings; the other members only read them. */
export function TripSettings({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation(['members', 'trips']);
  const { validateTripName } = useNameValidators();
  const settings = useTripSettings(ledger);
  const [openSheet, setOpenSheet] = useState<'name' | 'currency' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { trip } = ledger;
  const isCreator = isTripCreator(ledger, ledger.ownMemberId);
  const canChangeCurrency = isCreator && !settings.isHomeCurrencyFixed;

  return (
    <>
      <SectionTitle title={t('sections.trip')} />
      <RowGroup>
        <SettingsRow
          icon={Luggage}
          title={t('trips:fields.name')}
          value={trip.name}
          onPress={isCreator ? () => setOpenSheet('name') : undefined}
        />
        <SettingsRow
          icon={Coins}
          title={t('trips:fields.homeCurrency')}
          subtitle={isCreator && !canChangeCurrency ? t('currencyFixed') : undefined}
          value={trip.homeCurrency}
          loading={settings.pendingActionType === 'setHomeCurrency'}
          onPress={canChangeCurrency ? () => setOpenSheet('currency') : undefined}
        />
        {isCreator && (
          <SettingsRow
            icon={RefreshCw}
            title={t('replaceCode.action')}
            value={trip.joinCode}
            loading={settings.pendingActionType === 'replaceJoinCode'}
            onPress={settings.confirmCodeReplacement}
          />
        )}
        {isCreator && trip.status === 'open' && (
          <SettingsRow
            icon={Archive}
            title={t('archive.action')}
            subtitle={t('archive.description')}
            trailing={null}
            onPress={settings.archiveTrip}
          />
        )}
        {isCreator && trip.status === 'archived' && (
          <SettingsRow
            icon={ArchiveRestore}
            title={t('restore.action')}
            subtitle={t('restore.description')}
            trailing={null}
            onPress={settings.restoreTrip}
          />
        )}
      </RowGroup>
      {!isCreator && <SectionNote text={t('creatorOnly')} />}
      <RenameSheet
        visible={openSheet === 'name'}
        onClose={closeSheet}
        title={t('renameTrip')}
        label={t('trips:fields.name')}
        currentName={trip.name}
        validateName={validateTripName}
        onSave={settings.renameTrip}
      />
      <CurrencyPickerSheet
        visible={openSheet === 'currency'}
        onClose={closeSheet}
        title={t('trips:fields.homeCurrency')}
        selectedCurrency={trip.homeCurrency}
        onSelect={settings.changeHomeCurrency}
      />
    </>
  );
}
