import dayjs from 'dayjs';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Text } from 'react-native-paper';

import { Touchable } from '@components/Touchable';
import { SecondaryText } from '@components/Typography';
import type { DailyTotal } from '@database/queries/dailyTotals';
import { addDays } from '@services/localDates';
import { isGoalMet } from '@services/stats/readingTotals';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

/** Monday first. */
const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];
const DAY_SIZE = 36;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface StreakCalendarProps {
  /** The totals of the month that contains `selectedDate`. */
  days: DailyTotal[];
  today: string;
  selectedDate: string;
  onSelectDate(date: string): void;
}

/** The library passes only its own props to `dayComponent`. */
const CalendarPropsContext = createContext<StreakCalendarProps | null>(null);

export function StreakCalendar(props: StreakCalendarProps): ReactElement {
  return (
    <CalendarPropsContext value={props}>
      <Calendar
        initialDate={props.selectedDate}
        firstDay={WEEKDAY_INDEXES[0]}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
      />
    </CalendarPropsContext>
  );
}

function WeekdayNames(): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INDEXES.map(index => (
        <SecondaryText
          key={index}
          variant="labelMedium"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.weekday}
        >
          {dayjs().day(index).format('ddd')}
        </SecondaryText>
      ))}
    </View>
  );
}

function getDayStatus(days: DailyTotal[], date: string): 'goalMet' | 'someReading' | 'noReading' {
  const total = days.find(day => day.date === date);
  if (!total) {
    return 'noReading';
  }
  return isGoalMet(total) ? 'goalMet' : 'someReading';
}

function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement {
  const { colors } = useAppTheme();
  const { days, today, selectedDate, onSelectDate } = use(CalendarPropsContext)!;
  const { dateString: date, day: dayNumber } = dateData!;
  const status = getDayStatus(days, date);
  const [backgroundColor, color] = {
    goalMet: [colors.primary, colors.onPrimary],
    someReading: [colors.secondaryContainer, colors.onSecondaryContainer],
    noReading: [colors.card, colors.onSurface],
  }[status];

  function getLinkColor(dayOffset: number): string {
    const isInStreak =
      status === 'goalMet' && getDayStatus(days, addDays(date, dayOffset)) === 'goalMet';
    return isInStreak ? colors.primaryContainer : colors.card;
  }

  return (
    <Touchable
      aria-label={getMessage('stats.calendar.dayLabel', {
        day: dayjs(date).format('D MMMM'),
        status: getMessage(`stats.calendar.${status}`),
      })}
      aria-selected={date === selectedDate}
      disabled={date > today}
      onPress={() => onSelectDate(date)}
      style={styles.cell}
    >
      <View style={[styles.link, { left: 0, backgroundColor: getLinkColor(-1) }]} />
      <View style={[styles.link, { right: 0, backgroundColor: getLinkColor(1) }]} />
      <View style={[styles.ring, date === selectedDate && { borderColor: colors.primary }]}>
        <View style={[styles.day, { backgroundColor }]}>
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={{ color }}
          >
            {dayNumber}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.sm },
  weekday: { flex: 1, textAlign: 'center' },
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_TARGET,
  },
  link: { position: 'absolute', width: '50%', height: DAY_SIZE },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DAY_SIZE,
    height: DAY_SIZE,
    borderRadius: RADIUS.pill,
  },
});
