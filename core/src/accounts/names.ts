/** An account has no name before profile setup and after deletion. */
const ANONYMOUS_NAME = 'Customer';

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? ANONYMOUS_NAME;
}

/** The first name and last initial, such as "Pat L.". */
export function formatPublicName(name: string): string {
  const initials = splitWords(name)
    .slice(1)
    .flatMap((word) => /\p{L}/u.exec(word) ?? []);
  const lastInitial = initials.at(-1);
  return lastInitial ? `${getFirstName(name)} ${lastInitial.toUpperCase()}.` : getFirstName(name);
}
