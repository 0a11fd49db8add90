import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarDay } from '../../../domain/calendarDay';
import type { ColorName } from '../../constants/colors';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../hooks/useTheme';
import { getMonthGrid, getMonthStart } from '../../utils/calendarMonth';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Seven columns must fit in 320 points. */
const MAX_FONT_SCALE = 1.4;

interface CalendarProps {
  selectedDay: CalendarDay;
  today: CalendarDay;
  onSelect(day: CalendarDay): void;
}

export function Calendar({ selectedDay, today, onSelect }: CalendarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatFullDay, formatMonth, formatWeekday } = useFormat();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(selectedDay));
  const weeks = getMonthGrid(monthStart);

  function getDayColor(day: CalendarDay): ColorName {
    if (day === selectedDay) {
      return 'onDark';
    }
    return getMonthStart(day) === monthStart ? 'text' : 'placeholder';
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('datePicker.previousMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.column}>
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('datePicker.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map(day => (
          <AppText
            key={day}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatWeekday(day)}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(day => (
            <Touchable
              key={day}
              role="radio"
              aria-label={formatFullDay(day)}
              aria-checked={day === selectedDay}
              onPress={() => onSelect(day)}
              style={styles.cell}
            >
              {/* On Android, a flattened view that gains a background loses its radius. */}
              <View
                collapsable={false}
                style={[
                  styles.day,
                  day === today && styles.today,
                  day === selectedDay && styles.selectedDay,
                ]}
              >
                <AppText
                  variant="bodyMedium"
                  color={getDayColor(day)}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {dayjs(day).date()}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  calendar: { marginHorizontal: -spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: spacing.sm },
  column: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1.5, borderColor: colors.accentBorder },
  selectedDay: { borderWidth: 0, backgroundColor: colors.accent },
}));
