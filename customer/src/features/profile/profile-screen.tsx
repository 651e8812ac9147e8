import { ALLERGEN_LABELS, MEAL_TAG_LABELS } from '@chef-hire/core/diet/vocabulary';
import { AccountActions } from '@chef-hire/kit/account';
import { QueryScreen, useMe, type Me } from '@chef-hire/kit/data';
import { joinFacts } from '@chef-hire/kit/format';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Divider,
  Heading,
  ListGroup,
  ListRow,
  Rating,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '@chef-hire/kit/ui';
import Ban from 'lucide-react-native/icons/ban';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AddressList } from '../addresses/address-list';

const SCREEN_PROPS = { title: 'Profile', header: 'large' } as const;
const DELETION_WARNING =
  'We erase your contact details, addresses, diet, allergies, messages, photos and review text.';

function Identity({ me }: { me: Me }): ReactNode {
  return (
    <Row gap={16}>
      <Avatar name={me.name} size={72} />
      <Stack gap={2} grow>
        <Heading size="medium" numberOfLines={2}>
          {me.name}
        </Heading>
        <Text size="small" color="muted">
          {joinFacts([me.authId, me.phone !== me.authId && me.phone])}
        </Text>
        <Row gap={4} wrap>
          <Rating average={me.ratingAvg} count={me.ratingCount} />
          {me.ratingCount > 0 && (
            <Text size="small" color="muted">
              from chefs
            </Text>
          )}
        </Row>
      </Stack>
    </Row>
  );
}

interface FoodDetailProps {
  title: string;
  badges: ReactNode[];
  note: string;
}

function FoodDetail({ title, badges, note }: FoodDetailProps): ReactNode {
  return (
    <Stack gap={8}>
      <Row>
        <Text bold grow>
          {title}
        </Text>
        {badges.length === 0 && note === '' && (
          <Text size="small" color="muted">
            None listed
          </Text>
        )}
      </Row>
      {badges.length > 0 && <Row wrap>{badges}</Row>}
      {note !== '' && <Text color="muted">{note}</Text>}
    </Stack>
  );
}

function FoodCard({ me }: { me: Me }): ReactNode {
  return (
    <Card href="/profile/edit">
      <FoodDetail
        title="Diet"
        badges={me.dietaryTags.map((diet) => (
          <Badge key={diet} tone="good" label={MEAL_TAG_LABELS[diet]} />
        ))}
        note={me.preferences}
      />
      <Divider />
      <FoodDetail
        title="Allergies"
        badges={me.allergens.map((allergen) => (
          <Badge
            key={allergen}
            tone="danger"
            icon={TriangleAlert}
            label={ALLERGEN_LABELS[allergen]}
          />
        ))}
        note={me.allergies}
      />
    </Card>
  );
}

export function ProfileScreen(): ReactNode {
  return (
    <QueryScreen query={useMe()} {...SCREEN_PROPS}>
      {(me) => (
        <Screen
          {...SCREEN_PROPS}
          headerAction={
            <Button
              label="Edit"
              accessibilityLabel="Edit profile"
              variant="outline"
              size="small"
              icon={Pencil}
              href="/profile/edit"
            />
          }
        >
          <Identity me={me} />
          <FoodCard me={me} />
          <Section title="Addresses">
            <AddressList />
          </Section>
          <Section title="Chefs">
            <ListGroup>
              <ListRow icon={Heart} title="Favourites" href="/favourites" />
              <ListRow icon={Ban} title="Blocked" href="/blocked" />
            </ListGroup>
          </Section>
          <Section title="Account">
            <AccountActions
              deletionWarning={
                me.roles.chefId ? `Your kitchen closes too. ${DELETION_WARNING}` : DELETION_WARNING
              }
            />
          </Section>
        </Screen>
      )}
    </QueryScreen>
  );
}
