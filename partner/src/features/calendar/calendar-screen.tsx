import { createAgenda } from '@chef-hire/core/bookings/agenda';
import { MAX_ADVANCE_DAYS } from '@chef-hire/core/bookings/time-limits';
import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { addDays, getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import { QueryView } from '@chef-hire/kit/data';
import { useInbox } from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import { Button, Columns, MonthCalendar, Notice, Screen } from '@chef-hire/kit/ui';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState, type ReactNode } from 'react';
import { useKitchen } from '../kitchen/kitchen-queries';
import { AgendaDay } from './agenda-day';

/** How many days with work are listed after the selected one. */
const LATER_DAY_COUNT = 7;

interface ScheduleProps {
  kitchen: Kitchen;
  engagements: Engagement[];
}

function EmptyAgendaNotice({ offersBooking }: { offersBooking: boolean }): ReactNode {
  return offersBooking ? (
    <Notice
      title="No visits yet"
      message="Bookings and orders placed ahead appear here. Keep your hours and days off current in Settings."
    />
  ) : (
    <Notice
      title="Bookings are off"
      message="Turn them on in Settings to cook at customers' homes. Orders placed ahead appear here too."
    />
  );
}

function Schedule({ kitchen, engagements }: ScheduleProps): ReactNode {
  const { timeZone, daysOff } = kitchen;
  const today = getLocalDate(useNow(), timeZone);
  const [selectedDate, setSelectedDate] = useState(today);

  const agenda = createAgenda(engagements, timeZone);
  const workDates = [...agenda.keys()];
  const laterDates = workDates.filter((date) => date > selectedDate).slice(0, LATER_DAY_COUNT);
  // An unfinished visit can be in the past, and a series can run past the booking horizon.
  const boundaryDates = [today, addDays(today, MAX_ADVANCE_DAYS), ...workDates].sort();

  function getMarker(date: string): string | undefined {
    const entries = agenda.get(date);
    return entries && `${entries.length} scheduled`;
  }

  return (
    <Columns
      left={
        <MonthCalendar
          minDate={boundaryDates.at(0) ?? today}
          maxDate={boundaryDates.at(-1) ?? today}
          selectedDates={[selectedDate]}
          isUnavailable={(date) => daysOff.includes(date)}
          getMarker={getMarker}
          onSelect={setSelectedDate}
        />
      }
      right={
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
      }
    />
  );
}

export function CalendarScreen(): ReactNode {
  const kitchenQuery = useKitchen();
  const inboxQuery = useInbox('chef');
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
      <QueryView query={kitchenQuery}>
        {(kitchen) => (
          <QueryView query={inboxQuery}>
            {(engagements) => <Schedule kitchen={kitchen} engagements={engagements} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
