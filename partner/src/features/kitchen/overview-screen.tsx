import { APPLICATION_STEPS } from '@chef-hire/core/chefs/application';
import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { useConfig, useMoneyFormatter } from '@chef-hire/kit/data';
import { shareLink } from '@chef-hire/kit/device/files';
import { formatOpenState } from '@chef-hire/kit/format';
import { ChefAvatar } from '@chef-hire/kit/photos';
import {
  Badge,
  Card,
  Columns,
  Heading,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Rating,
  Row,
  Screen,
  Section,
  Stack,
} from '@chef-hire/kit/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bike from 'lucide-react-native/icons/bike';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { STEP_LINKS } from '../application/application-steps';
import { VerificationNotice } from '../application/verification-notice';
import { ClosedNotice } from './closed-notice';
import { PauseButton } from './pause-button';

interface KitchenProps {
  kitchen: Kitchen;
}

function SharePageButton({ kitchen }: KitchenProps): ReactNode {
  const config = useConfig().data;
  if (!config || kitchen.status !== 'admitted') return null;
  const url = `${config.publicUrl}/chefs/${kitchen.id}`;
  return (
    <IconButton
      icon={Share}
      label="Share your page"
      onPress={() => void shareLink({ title: kitchen.displayName, url })}
    />
  );
}

function IdentityCard({ kitchen }: KitchenProps): ReactNode {
  return (
    <Card padding={12}>
      <Row gap={12}>
        <ChefAvatar chef={kitchen} size={56} />
        <Stack gap={4} grow>
          <Heading>{kitchen.displayName}</Heading>
          <Row wrap>
            <Rating average={kitchen.ratingAvg} count={kitchen.ratingCount} />
            {kitchen.verifiedAt !== null && (
              <Badge tone="good" icon={BadgeCheck} label="Verified" />
            )}
          </Row>
        </Stack>
        <SharePageButton kitchen={kitchen} />
      </Row>
    </Card>
  );
}

function StatusNotices({ kitchen }: KitchenProps): ReactNode {
  if (kitchen.suspensionReason !== null) {
    return (
      <Notice
        tone="danger"
        title="Your kitchen is suspended and hidden from customers"
        message={kitchen.suspensionReason}
      />
    );
  }
  return (
    <>
      <ClosedNotice />
      <VerificationNotice kitchen={kitchen} />
    </>
  );
}

function BusinessSection({ kitchen }: KitchenProps): ReactNode {
  const formatAmount = useMoneyFormatter();
  const bookingSummary = kitchen.offersBooking
    ? `${formatAmount(kitchen.hourlyRate)} an hour`
    : 'Not taking bookings';
  return (
    <Section title="Day to day">
      <ListGroup>
        <ListRow
          icon={Clock}
          title="Opening hours"
          subtitle={formatOpenState(kitchen.openState)}
          href="/kitchen/hours"
        />
        <ListRow
          icon={CalendarCheck}
          title="Bookings and days off"
          subtitle={bookingSummary}
          href="/kitchen/booking"
        />
        <ListRow icon={CookingPot} title="Cook list" href="/cook-list" />
        <ListRow icon={Wallet} title="Earnings" href="/earnings" />
        <ListRow icon={Star} title="Reviews" href="/reviews" />
        <ListRow icon={Bike} title="Couriers" href="/kitchen/couriers" />
      </ListGroup>
    </Section>
  );
}

function DetailsSection({ kitchen }: KitchenProps): ReactNode {
  return (
    <Section title="Your details">
      <ListGroup>
        {APPLICATION_STEPS.map((step) => {
          const { formatSummary, ...rowProps } = STEP_LINKS[step];
          return <ListRow key={step} {...rowProps} subtitle={formatSummary(kitchen)} />;
        })}
      </ListGroup>
    </Section>
  );
}

export function OverviewScreen({ kitchen }: KitchenProps): ReactNode {
  return (
    <Screen
      title="Kitchen"
      header="large"
      width="wide"
      headerAction={kitchen.status === 'admitted' && <PauseButton />}
    >
      <IdentityCard kitchen={kitchen} />
      <StatusNotices kitchen={kitchen} />
      <Columns
        left={<BusinessSection kitchen={kitchen} />}
        right={<DetailsSection kitchen={kitchen} />}
      />
    </Screen>
  );
}
