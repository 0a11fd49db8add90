import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { getMemberName } from '../../hooks/balance/ledgerQueries';
import type { BillListItem } from '../../hooks/home/billListItems';
import { useBillListItems } from '../../hooks/home/useBillListItems';
import { useOpenBill } from '../../hooks/home/useOpenBill';
import { useToday } from '../../hooks/home/useToday';
import { useFormat } from '../../hooks/useFormat';
import type { TripLedger } from '../../types/tripLedger';
import { ScreenList } from '../common/ScreenList';
import { SectionTitle } from '../common/SectionTitle';
import { BillCard } from './BillCard';

interface BillListProps {
  ledger: TripLedger;
  /** Shows only the bills that match. */
  query?: string;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function BillList({ ledger, query = '', header, emptyState }: BillListProps) {
  const { formatRelativeDay } = useFormat();
  const { openBill } = useOpenBill(ledger.trip.id);
  const items = useBillListItems(ledger, query);
  const today = useToday();
  const listRef = useRef<FlashListRef<BillListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  function renderItem({ item }: ListRenderItemInfo<BillListItem>) {
    if (item.type === 'day') {
      return <SectionTitle title={formatRelativeDay(item.day)} />;
    }
    const { bill } = item.billData;
    return (
      <BillCard
        billData={item.billData}
        payerName={getMemberName(ledger, bill.payerMemberId)}
        ownMemberId={ledger.ownMemberId}
        isRateMissing={ledger.balances.billsMissingRate.includes(bill)}
        onOpen={openBill}
      />
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={items}
      // The titles "Today" and "Yesterday" depend on it.
      extraData={today}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // Anchoring the first visible card would leave a newly added bill above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
