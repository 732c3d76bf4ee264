const CATEGORY_LABELS = {
  class: { singular: 'Class', plural: 'Classes' },
  session: { singular: 'Session', plural: 'Sessions' },
  court: { singular: 'Court', plural: 'Courts' },
  treatment: { singular: 'Treatment', plural: 'Treatments' },
  event: { singular: 'Event', plural: 'Events' },
};

/** Every session category, in display order. */
export const CATEGORIES = Object.keys(CATEGORY_LABELS);

export function getCategoryLabel(category) {
  return CATEGORY_LABELS[category].singular;
}

export function getCategoryPluralLabel(category) {
  return CATEGORY_LABELS[category].plural;
}
