import { AccountActions } from '@chef-hire/kit/account';
import { QueryView, useMe, type Me } from '@chef-hire/kit/data';
import { Badge, Card, ListGroup, ListRow, Row, Screen, Stack, Text } from '@chef-hire/kit/ui';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

const DELETION_WARNING =
  "Any kitchen of yours closes, and its menu, address and photos are erased, with everything you saved as a customer. We can't pay you what you're still owed after that.";

const ROLE_BADGES = [
  { role: 'isAdmittedChef', label: 'Chef' },
  { role: 'isCourier', label: 'Courier' },
  { role: 'isOperator', label: 'Operator' },
] as const;

function IdentityCard({ me: { authId, roles } }: { me: Me }): ReactNode {
  const ownRoles = ROLE_BADGES.filter(({ role }) => roles[role]);
  return (
    <Card>
      <Stack gap={0}>
        <Text size="small" color="muted">
          Signed in as
        </Text>
        <Text size="large" bold>
          {authId}
        </Text>
      </Stack>
      {ownRoles.length > 0 && (
        <Row wrap>
          {ownRoles.map(({ label }) => (
            <Badge key={label} tone="good" label={label} />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function AccountScreen(): ReactNode {
  return (
    <Screen title="Account" header="large">
      <QueryView query={useMe()}>{(me) => <IdentityCard me={me} />}</QueryView>
      <ListGroup>
        <ListRow icon={Ban} title="Blocked people" href="/blocked" />
      </ListGroup>
      <AccountActions deletionWarning={DELETION_WARNING} />
    </Screen>
  );
}
