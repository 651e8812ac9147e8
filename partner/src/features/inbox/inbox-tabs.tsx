import {
  CHEF_SECTIONS,
  type ChefSection,
  type InboxEntry,
} from '@chef-hire/core/engagements/inbox';
import {
  SCREEN_PADDING,
  SegmentedControl,
  Stack,
  useFrozenWhileSheetOpen,
} from '@chef-hire/kit/ui';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { InboxNotices } from './inbox-notices';
import { listSectionIds } from './inbox-queries';
import { formatSectionLabel, SectionList, type ChefInbox } from './section-list';

/** The first section that has work. The chef's own choice holds until another request arrives. */
function useOpenSection(entries: InboxEntry[]): [ChefSection, (section: ChefSection) => void] {
  const [choice, setChoice] = useState<{ section: ChefSection; seenRequestIds: string[] }>();
  const requestIds = listSectionIds(entries, 'new');
  const chooseSection = (section: ChefSection): void =>
    setChoice({ section, seenRequestIds: requestIds });

  const isChoiceCurrent = choice && requestIds.every((id) => choice.seenRequestIds.includes(id));
  const firstBusySection = CHEF_SECTIONS.find((name) => listSectionIds(entries, name).length > 0);
  const section = isChoiceCurrent ? choice.section : (firstBusySection ?? 'new');
  return [useFrozenWhileSheetOpen(section), chooseSection];
}

/** One section at a time, under tabs that stay in view. */
export function InboxTabs({ inbox }: { inbox: ChefInbox }): ReactNode {
  const [section, chooseSection] = useOpenSection(inbox.entries);
  // Lets the pressed tab paint before its cards render.
  const listedSection = useDeferredValue(section);
  return (
    <>
      <Stack paddingHorizontal={SCREEN_PADDING} paddingVertical={4}>
        <SegmentedControl
          label="Orders"
          options={CHEF_SECTIONS.map((value) => ({
            value,
            label: formatSectionLabel(inbox, value),
          }))}
          value={section}
          onChange={chooseSection}
        />
      </Stack>
      <SectionList
        // Remounting opens each section at its most urgent card.
        key={listedSection}
        inbox={inbox}
        section={listedSection}
        header={<InboxNotices entries={inbox.entries} />}
        desktopColumnCount={2}
      />
    </>
  );
}
