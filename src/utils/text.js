const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** "1 credit" or "2 credits" */
export function pluralize(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "2nd". Hermes has no `Intl.PluralRules`. */
export function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[number % 10] ?? 'th');
  return `${number}${suffix}`;
}

function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

/** "AR" for "Alex de Reid", and "" for an empty name. */
export function getInitials(name) {
  const initials = splitWords(name).map((word) => Array.from(word)[0].toUpperCase());
  return initials.length > 1 ? initials[0] + initials.at(-1) : initials.join('');
}

export function getFirstName(name) {
  return splitWords(name)[0] ?? '';
}

/** Keeps a short phrase, such as a date, on one line. */
export function toNonBreaking(text) {
  return text.replaceAll(' ', '\u00A0');
}

/** "Studio 1 · Noor", leaving out the parts that are empty. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
