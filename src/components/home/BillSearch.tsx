import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBackButton } from '../../hooks/home/useAndroidBackButton';
import type { TripLedger } from '../../types/tripLedger';
import { EmptyState } from '../common/EmptyState';
import { HeroHeader } from '../common/HeroHeader';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { BillList } from './BillList';

interface BillSearchProps {
  ledger: TripLedger;
  onClose(): void;
}

/** Replaces the trip's tall header with the search field, to leave room above the keyboard. */
export function BillSearch({ ledger, onClose }: BillSearchProps) {
  const { t } = useTranslation('home');
  const [query, setQuery] = useState('');
  useAndroidBackButton(onClose);

  return (
    <Screen
      scrollable={false}
      header={
        <HeroHeader title={ledger.trip.name} backButton="close" onBack={onClose}>
          <SearchField
            autoFocus
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            value={query}
            onChangeText={setQuery}
          />
        </HeroHeader>
      }
    >
      <BillList
        ledger={ledger}
        query={query}
        emptyState={
          <EmptyState
            illustration="search"
            title={t('search.noMatchTitle')}
            message={t('search.noMatchMessage')}
          />
        }
      />
    </Screen>
  );
}
