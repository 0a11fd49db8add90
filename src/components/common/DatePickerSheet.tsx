import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addDays, type CalendarDay, toLocalCalendarDay } from '../../../domain/calendarDay';
import { spacing } from '../../constants/layout';
import { Button } from './Button';
import { Calendar } from './Calendar';
import { Row } from './Row';
import { Sheet, type SheetControlProps } from './Sheet';

interface DatePickerSheetProps extends SheetControlProps {
  title?: string;
  selectedDay: CalendarDay;
  onSelect(day: CalendarDay): void;
}

export function DatePickerSheet({
  visible,
  onClose,
  title,
  selectedDay,
  onSelect,
}: DatePickerSheetProps) {
  const { t } = useTranslation();
  const today = toLocalCalendarDay(Date.now());

  function selectDay(day: CalendarDay) {
    onClose();
    onSelect(day);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={title ?? t('datePicker.title')}>
      <Calendar selectedDay={selectedDay} today={today} onSelect={selectDay} />
      <Row wrap style={styles.shortcuts}>
        <Button
          label={t('days.yesterday')}
          variant="tint"
          size="small"
          onPress={() => selectDay(addDays(today, -1))}
          style={styles.shortcut}
        />
        <Button
          label={t('days.today')}
          variant="tint"
          size="small"
          onPress={() => selectDay(today)}
          style={styles.shortcut}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { marginTop: spacing.sm },
  shortcut: { flexGrow: 1, minWidth: '40%' },
});
