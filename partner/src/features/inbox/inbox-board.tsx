import { CHEF_SECTIONS } from '@chef-hire/core/engagements/inbox';
import { Divider, Heading, Row, SCREEN_PADDING, Stack } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { InboxNotices } from './inbox-notices';
import { formatSectionLabel, SectionList, type ChefInbox } from './section-list';

/** The sections side by side, each scrolling by itself. */
export function InboxBoard({ inbox }: { inbox: ChefInbox }): ReactNode {
  return (
    <Row gap={0} align="stretch" grow>
      {CHEF_SECTIONS.map((section) => (
        <Stack key={section} gap={0} grow>
          <Stack gap={8} paddingHorizontal={SCREEN_PADDING} paddingVertical={4}>
            <Heading>{formatSectionLabel(inbox, section)}</Heading>
            <Divider />
          </Stack>
          <SectionList
            inbox={inbox}
            section={section}
            // An empty header has the same padding, which keeps the first cards level.
            header={<>{section === 'new' && <InboxNotices entries={inbox.entries} />}</>}
          />
        </Stack>
      ))}
    </Row>
  );
}
