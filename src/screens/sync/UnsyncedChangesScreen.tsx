import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScreenList } from '../../components/common/ScreenList';
import { UnsyncedChangeCard } from '../../components/sync/UnsyncedChangeCard';
import { useUnsyncedEntries } from '../../hooks/useOutbox';

export function UnsyncedChangesScreen() {
  const { t } = useTranslation('sync');
  const entries = useUnsyncedEntries();
  return (
    <Screen header={<Header title={t('title')} />} scrollable={entries.length === 0}>
      {entries.length === 0 ? (
        <EmptyState illustration="done" title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <ScreenList
          data={entries}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => <UnsyncedChangeCard entry={item} />}
        />
      )}
    </Screen>
  );
}
