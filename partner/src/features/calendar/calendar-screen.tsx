import { getMonth } from '@chef-hire/core/bookings/month-grid';
import { MAX_ADVANCE_DAYS } from '@chef-hire/core/bookings/time-limits';
import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { groupItems } from '@chef-hire/core/common/group-items';
import { addDays, getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import { QueryView } from '@chef-hire/kit/data';
import { useNow } from '@chef-hire/kit/format';
import { Button, Columns, MonthCalendar, Notice, Screen } from '@chef-hire/kit/ui';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState, type ReactNode } from 'react';
import { useKitchen } from '../kitchen/kitchen-queries';
import { AgendaDay } from './agenda-day';
import { useAgenda } from './calendar-queries';

/** How many days with work are listed after the selected one. */
const LATER_DAY_COUNT = 7;

function EmptyAgendaNotice({ offersBooking }: { offersBooking: boolean }): ReactNode {
  return offersBooking ? (
    <Notice
      title="No visits ahead"
      message="Bookings and orders placed ahead appear here. Keep your hours and days off current in Settings."
    />
  ) : (
    <Notice
      title="Bookings are off"
      message="Turn them on in Settings to cook at customers' homes. Orders placed ahead appear here too."
    />
  );
}

function Schedule({ kitchen }: { kitchen: Kitchen }): ReactNode {
  const { timeZone, daysOff } = kitchen;
  const today = getLocalDate(useNow(), timeZone);
  // The selection follows today's date until the chef makes one, as the tab can stay open overnight.
  const [selectedDate = today, setSelectedDate] = useState<string>();
  const agendaQuery = useAgenda(getMonth(selectedDate));

  const agenda = new Map(
    groupItems(agendaQuery.data?.items ?? [], ({ startAt }) =>
      getLocalDate(new Date(startAt), timeZone),
    ),
  );
  const workDates = [...agenda.keys()];
  const laterDates = workDates.filter((date) => date > selectedDate).slice(0, LATER_DAY_COUNT);
  // An unfinished visit can be in the past, and a series can run past the booking horizon.
  const boundaryDates = [
    today,
    selectedDate,
    addDays(today, MAX_ADVANCE_DAYS),
    ...workDates,
  ].sort();

  function getMarker(date: string): string | undefined {
    const entries = agenda.get(date);
    return entries && `${entries.length} scheduled`;
  }

  return (
    <Columns
      left={
        <MonthCalendar
          key={getMonth(today)}
          minDate={boundaryDates.at(0) ?? today}
          maxDate={boundaryDates.at(-1) ?? today}
          selectedDates={[selectedDate]}
          isUnavailable={(date) => daysOff.includes(date)}
          getMarker={getMarker}
          onSelect={setSelectedDate}
          onMonthChange={(month) =>
            setSelectedDate(month === getMonth(today) ? today : `${month}-01`)
          }
        />
      }
      right={
        <QueryView query={agendaQuery}>
          {() => (
            <>
              {[selectedDate, ...laterDates].map((date) => (
                <AgendaDay
                  key={date}
                  date={date}
                  entries={agenda.get(date) ?? []}
                  timeZone={timeZone}
                  isToday={date === today}
                  isDayOff={daysOff.includes(date)}
                />
              ))}
              {agenda.size === 0 && <EmptyAgendaNotice offersBooking={kitchen.offersBooking} />}
            </>
          )}
        </QueryView>
      }
    />
  );
}

export function CalendarScreen(): ReactNode {
  return (
    <Screen
      title="Calendar"
      header="large"
      width="wide"
      headerAction={
        <Button
          variant="outline"
          size="small"
          icon={Settings2}
          label="Settings"
          accessibilityLabel="Settings for bookings and days off"
          href="/kitchen/booking"
        />
      }
    >
      <QueryView query={useKitchen()}>{(kitchen) => <Schedule kitchen={kitchen} />}</QueryView>
    </Screen>
  );
}
