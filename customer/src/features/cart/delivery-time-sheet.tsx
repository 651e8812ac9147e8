import { groupItems } from '@chef-hire/core/common/group-items';
import type { OrderQuote } from '@chef-hire/core/orders/schemas';
import { formatDuration, formatRelativeDate, formatTime, useNow } from '@chef-hire/kit/format';
import { ChipGroup, Divider, RadioRow, Sheet, Text } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';

interface DeliveryTimeSheetProps {
  quote: OrderQuote;
  windowStartAt: string | null;
  timeZone: string | undefined;
  onSelect: (windowStartAt: string | null) => void;
  onClose: () => void;
}

function WindowChoices({
  quote,
  windowStartAt,
  timeZone,
  onSelect,
}: DeliveryTimeSheetProps): ReactNode {
  const now = useNow();
  const formatDay = (start: string): string => formatRelativeDate(start, now, timeZone);
  const [chosenDayLabel, setChosenDayLabel] = useState(windowStartAt && formatDay(windowStartAt));

  const days = groupItems(quote.windowStarts, formatDay);
  const shownDay = days.find(([label]) => label === chosenDayLabel) ?? days[0];
  if (!shownDay) {
    return <Text color="muted">There is no later time for this cart in the next 7 days.</Text>;
  }

  const [dayLabel, windowStarts] = shownDay;
  return (
    <>
      <ChipGroup
        label="Order ahead for"
        isScrollable
        options={days.map(([label]) => ({ value: label, label }))}
        value={dayLabel}
        onChange={setChosenDayLabel}
      />
      <ChipGroup
        label="Half-hour window, starting at"
        hasUniformWidth
        options={windowStarts.map((start) => ({
          value: start,
          label: formatTime(start, timeZone),
        }))}
        value={windowStartAt}
        onChange={onSelect}
      />
    </>
  );
}

export function DeliveryTimeSheet(props: DeliveryTimeSheetProps): ReactNode {
  const { quote, windowStartAt, onSelect, onClose } = props;
  return (
    <Sheet isOpen title="Delivery time" onClose={onClose}>
      {quote.asapMinutes !== null && (
        <>
          <RadioRow
            label="As soon as possible"
            hint={`About ${formatDuration(quote.asapMinutes)}`}
            isSelected={windowStartAt === null}
            onPress={() => onSelect(null)}
          />
          <Divider />
        </>
      )}
      <WindowChoices {...props} />
    </Sheet>
  );
}
