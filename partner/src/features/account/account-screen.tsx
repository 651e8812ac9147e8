import { AccountActions } from '@chef-hire/kit/account';
import { QueryView, useMe, type Me } from '@chef-hire/kit/data';
import { Badge, Card, ListGroup, ListRow, Row, Screen, Stack, Text } from '@chef-hire/kit/ui';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

const DELETION_WARNING =
  'Any kitchen of yours closes, and its menu, address and photos are erased, with everything you saved as a customer.';

function IdentityCard({ me: { authId, roles } }: { me: Me }): ReactNode {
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
      <Row wrap>
        {roles.isAdmittedChef ? (
          <Badge tone="good" label="Chef" />
        ) : (
          <Badge label="No open kitchen" />
        )}
        {roles.isCourier && <Badge tone="good" label="Courier" />}
        {roles.isOperator && <Badge tone="good" label="Operator" />}
      </Row>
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
