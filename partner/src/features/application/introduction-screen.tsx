import { DinnerTableIllustration } from '@chef-hire/kit/sign-in';
import { Button, ListGroup, ListRow, Screen, Text } from '@chef-hire/kit/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

export function IntroductionScreen(): ReactNode {
  return (
    <Screen
      title="Cook with us"
      header="large"
      footer={<Button label="Start application" href="/kitchen/new" />}
    >
      <DinnerTableIllustration />
      <Text size="large">Sell your home cooking to neighbors, or cook at their table.</Text>
      <ListGroup>
        <ListRow
          icon={Clock}
          title="Your menu, your hours"
          subtitle="Set prices and portions, and pause any time."
        />
        <ListRow
          icon={Wallet}
          title="Keep what you charge"
          subtitle="The price, the delivery fee and the tip are yours."
        />
        <ListRow
          icon={BadgeCheck}
          title="Every chef is checked"
          subtitle="Have your food permit and a photo ID ready."
        />
      </ListGroup>
    </Screen>
  );
}
