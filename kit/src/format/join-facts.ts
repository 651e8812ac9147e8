import { isolateText } from '@chef-hire/core/common/isolate-text';

/** "1.1 mi · $4.20 delivery". Absent facts are left out. */
export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? [isolateText(fact)] : [])).join(' · ');
}
