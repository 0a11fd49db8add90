import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTripDates, type TripSummary } from '../../../domain/balances/tripSummary';
import { useFormat } from '../../hooks/useFormat';
import type { TripLedger } from '../../types/tripLedger';
import { AppText } from '../common/AppText';
import { HeroAmount } from '../common/HeroAmount';
import { HeroHeader } from '../common/HeroHeader';

interface SummaryHeaderProps {
  ledger: TripLedger;
  summary: TripSummary;
  memberCount: number;
}

export function SummaryHeader({ ledger, summary, memberCount }: SummaryHeaderProps) {
  const { t } = useTranslation('balance');
  const { formatDayRange, formatMoney } = useFormat();
  const { name, homeCurrency } = ledger.trip;
  const dates = getTripDates(ledger.bills);
  const facts = [
    ...(dates ? [formatDayRange(dates.firstDay, dates.lastDay)] : []),
    t('summary.billCount', { count: summary.billCount }),
    t('summary.memberCount', { count: memberCount }),
  ];

  return (
    <HeroHeader title={t('summary.title')} subtitle={name}>
      <View
        accessible
        role="heading"
        aria-label={t('summary.totalHeading', { amount: formatMoney(summary.total, homeCurrency) })}
      >
        <AppText color="onDarkSecondary" maxFontSizeMultiplier={1.5}>
          {t('summary.totalLabel')}
        </AppText>
        <HeroAmount amount={summary.total} currency={homeCurrency} />
      </View>
      <AppText variant="secondary" color="onDarkSecondary" maxFontSizeMultiplier={1.5}>
        {facts.join(' · ')}
      </AppText>
    </HeroHeader>
  );
}
