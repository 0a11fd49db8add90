import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../hooks/useTheme';
import { SELECTABLE_CURRENCIES } from '../../utils/displayNames';
import { searchCurrencies } from '../../utils/searchCurrencies';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { RadioRow } from './RadioRow';
import { SearchField } from './SearchField';
import { SectionTitle } from './SectionTitle';
import { Sheet, type SheetControlProps } from './Sheet';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF'];

interface CurrencyListProps {
  selectedCurrency: string | null;
  /** Listed first, after the selected currency: the trip's or the phone's, for example. */
  suggestedCurrencies?: readonly string[];
  onSelect(currency: string): void;
}

interface CurrencyPickerSheetProps extends SheetControlProps, CurrencyListProps {
  title?: string;
}

type CurrencyListItem =
  | { type: 'sectionTitle'; key: string; title: string }
  | { type: 'currency'; key: string; currency: string };

export function CurrencyPickerSheet({
  visible,
  onClose,
  title,
  onSelect,
  ...listProps
}: CurrencyPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      fullHeight
      visible={visible}
      onClose={onClose}
      title={title ?? t('currencyPicker.title')}
    >
      <CurrencyList
        {...listProps}
        onSelect={currency => {
          onClose();
          onSelect(currency);
        }}
      />
    </Sheet>
  );
}

function toCurrencyItem(currency: string): CurrencyListItem {
  return { type: 'currency', key: currency, currency };
}

function CurrencyList({ selectedCurrency, suggestedCurrencies = [], onSelect }: CurrencyListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language, getCurrencyName } = useFormat();
  const [query, setQuery] = useState('');

  function getItems(): CurrencyListItem[] {
    if (query.trim() !== '') {
      return searchCurrencies(language, query).map(toCurrencyItem);
    }
    const candidates = new Set([
      selectedCurrency ?? '',
      ...suggestedCurrencies,
      ...COMMON_CURRENCIES,
    ]);
    const suggested = Array.from(candidates).filter(code => SELECTABLE_CURRENCIES.includes(code));
    return [
      { type: 'sectionTitle', key: 'suggested', title: t('currencyPicker.suggested') },
      ...suggested.map(toCurrencyItem),
      { type: 'sectionTitle', key: 'others', title: t('currencyPicker.others') },
      ...SELECTABLE_CURRENCIES.filter(code => !candidates.has(code)).map(toCurrencyItem),
    ];
  }

  function renderItem({ item }: { item: CurrencyListItem }) {
    if (item.type === 'sectionTitle') {
      return <SectionTitle title={item.title} style={styles.sectionTitle} />;
    }
    return (
      <RadioRow
        aria-label={`${item.currency}, ${getCurrencyName(item.currency)}`}
        title={getCurrencyName(item.currency)}
        leading={
          <View style={styles.code}>
            <AppText variant="secondaryStrong" color="accentText" align="center">
              {item.currency}
            </AppText>
          </View>
        }
        selected={item.currency === selectedCurrency}
        onPress={() => onSelect(item.currency)}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('currencyPicker.search')}
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.padded}
      />
      <FlashList
        // Remounting shows each search's results from the top.
        key={query}
        data={getItems()}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('currencyPicker.noMatchTitle')}
            message={t('currencyPicker.noMatchMessage')}
          />
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  padded: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  sectionTitle: { paddingHorizontal: 0, paddingTop: spacing.md, paddingBottom: spacing.xs },
  code: {
    minWidth: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
}));
