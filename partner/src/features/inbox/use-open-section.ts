import {
  CHEF_SECTIONS,
  type ChefSection,
  type InboxEntry,
} from '@chef-hire/core/engagements/inbox';
import { useState } from 'react';
import { listSectionIds } from './inbox-queries';

/** The first section that has work. The chef's own choice holds until another request arrives. */
export function useOpenSection(
  entries: InboxEntry[],
): [ChefSection, (section: ChefSection) => void] {
  const [choice, setChoice] = useState<{ section: ChefSection; seenRequestIds: string[] }>();
  const requestIds = listSectionIds(entries, 'new');
  const chooseSection = (section: ChefSection): void =>
    setChoice({ section, seenRequestIds: requestIds });

  if (choice && requestIds.every((id) => choice.seenRequestIds.includes(id))) {
    return [choice.section, chooseSection];
  }
  const firstBusySection = CHEF_SECTIONS.find((name) => listSectionIds(entries, name).length > 0);
  return [firstBusySection ?? 'new', chooseSection];
}
