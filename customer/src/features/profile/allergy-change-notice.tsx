import { isolateText } from '@chef-hire/core/common/isolate-text';
import { PagedList } from '@chef-hire/kit/data';
import { useEngagementList } from '@chef-hire/kit/engagements';
import {
  Button,
  ListGroup,
  ListRow,
  navigateBack,
  Notice,
  Screen,
  useAnnouncement,
} from '@chef-hire/kit/ui';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

const WARNING = 'Your active orders and bookings keep your old allergies';

export function AllergyChangeNotice(): ReactNode {
  useAnnouncement(WARNING);
  return (
    <Screen
      title="Profile saved"
      backHref="/profile"
      isScrollable={false}
      footer={<Button label="Done" variant="secondary" onPress={() => navigateBack('/profile')} />}
    >
      <PagedList
        query={useEngagementList({ state: 'active' })}
        header={
          <Notice
            tone="danger"
            title={WARNING}
            message="Message each chef so that they know what has changed."
          />
        }
        getKey={(engagement) => engagement.id}
        renderItem={(engagement) => (
          <ListGroup>
            <ListRow
              icon={MessageCircle}
              title={`Message ${isolateText(engagement.chef.displayName)}`}
              subtitle={engagement.description}
              href={`/orders/${engagement.id}/messages`}
            />
          </ListGroup>
        )}
      />
    </Screen>
  );
}
