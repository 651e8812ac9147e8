import type { SkipRequest, Visit } from '@chef-hire/core/bookings/schemas';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { useMutation } from '@tanstack/react-query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { Button, ListGroup, Row, Section, showErrorToast } from '../ui';
import { saveCalendarFile, skipVisits } from './booking-queries';
import { SkipSheet } from './skip-sheet';
import { VisitRow } from './visit-row';

interface VisitListProps {
  engagement: Engagement;
  /** Replaces the parties' route, which an operator cannot use. */
  sendSkip?: (request: SkipRequest) => Promise<unknown>;
}

function AddToCalendarButton({ engagement }: { engagement: Engagement }): ReactNode {
  const download = useMutation({ mutationFn: saveCalendarFile, onError: showErrorToast });
  return (
    <Button
      variant="outline"
      grow
      size="small"
      icon={CalendarPlus}
      label="Add to calendar"
      isPending={download.isPending}
      onPress={() => download.mutate(engagement)}
    />
  );
}

/** A section with each visit of a paid booking, and the actions that the viewer has on them. */
export function VisitList({
  engagement,
  sendSkip = (request) => skipVisits(engagement.id, request),
}: VisitListProps): ReactNode {
  const [visitsToSkip, setVisitsToSkip] = useState<Visit[]>([]);
  const { booking } = engagement;
  if (!booking || engagement.status === 'draft') return null;

  const isSeries = booking.visits.length > 1;
  const nextVisit = booking.visits.find(({ status }) => status === 'planned');
  const visitInProgress = engagement.status === 'confirmed' ? undefined : nextVisit;
  const hasSetOut = engagement.status === 'chef_en_route' || engagement.status === 'in_service';
  const cancellableVisits = booking.visits.filter(
    (visit) => visit.canSkip && visit !== visitInProgress,
  );

  return (
    <Section title={isSeries ? 'Visits' : 'Visit'}>
      <ListGroup>
        {booking.visits.map((visit) => (
          <VisitRow
            key={visit.weekNumber}
            engagement={engagement}
            visit={visit}
            timeZone={booking.timeZone}
            isInSeries={isSeries}
            isNext={visit === nextVisit}
            isInProgress={visit === nextVisit && hasSetOut}
            onSkip={() => setVisitsToSkip([visit])}
          />
        ))}
      </ListGroup>
      {nextVisit && (
        <Row wrap>
          {engagement.viewerRole !== 'operator' && <AddToCalendarButton engagement={engagement} />}
          {cancellableVisits.length > 1 && (
            <Button
              variant="outline"
              grow
              size="small"
              label="Cancel the rest"
              onPress={() => setVisitsToSkip(cancellableVisits)}
            />
          )}
        </Row>
      )}
      {visitsToSkip.length > 0 && (
        <SkipSheet
          engagement={engagement}
          booking={booking}
          visits={visitsToSkip}
          sendSkip={sendSkip}
          onClose={() => setVisitsToSkip([])}
        />
      )}
    </Section>
  );
}
