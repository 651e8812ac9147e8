import { APPLICATION_STEPS } from '@chef-hire/core/chefs/application';
import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { useConfig, useMoneyFormatter } from '@chef-hire/kit/data';
import { shareLink } from '@chef-hire/kit/device/files';
import { formatOpenState } from '@chef-hire/kit/format';
import {
  Button,
  Columns,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  Section,
} from '@chef-hire/kit/ui';
import Bike from 'lucide-react-native/icons/bike';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { STEP_LINKS } from '../application/application-steps';
import { VerificationNotice } from '../application/verification-notice';
import { ClosedNotice } from './closed-notice';
import { KitchenCard } from './kitchen-card';
import { PauseButton } from './pause-button';

interface KitchenProps {
  kitchen: Kitchen;
}

function SharePageButton({ kitchen }: KitchenProps): ReactNode {
  const config = useConfig().data;
  if (!config) return null;
  const url = `${config.publicUrl}/chefs/${kitchen.id}`;
  return (
    <IconButton
      variant="outline"
      icon={Share}
      iconSize={18}
      label="Share your page"
      onPress={() => void shareLink({ title: kitchen.displayName, url })}
    />
  );
}

function StatusNotices({ kitchen }: KitchenProps): ReactNode {
  const supportUrl = useConfig().data?.supportUrl;
  if (kitchen.suspensionReason !== null) {
    return (
      <Notice
        tone="danger"
        title="Your kitchen is suspended and hidden from customers"
        message={kitchen.suspensionReason}
      >
        {supportUrl ? (
          <Row>
            {' '}
            <Button
              label="Contact us about this"
              variant="outline"
              size="small"
              onPress={() => void Linking.openURL(supportUrl)}
            />
          </Row>
        ) : null}
      </Notice>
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
  const isListed = kitchen.status === 'admitted';
  const bookingSummary =
    isListed && kitchen.offersBooking
      ? `${formatAmount(kitchen.hourlyRate)} an hour`
      : 'Not taking bookings';
  return (
    <Section title="Day to day">
      <ListGroup>
        <ListRow
          icon={Clock}
          title="Opening hours"
          subtitle={
            isListed && kitchen.offersDelivery
              ? formatOpenState(kitchen.openState)
              : 'Not taking orders'
          }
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
      headerAction={
        kitchen.status === 'admitted' && (
          <Row>
            <SharePageButton kitchen={kitchen} />
            <PauseButton />
          </Row>
        )
      }
    >
      <KitchenCard kitchen={kitchen} />
      <StatusNotices kitchen={kitchen} />
      <Columns
        left={<BusinessSection kitchen={kitchen} />}
        right={<DetailsSection kitchen={kitchen} />}
      />
    </Screen>
  );
}
