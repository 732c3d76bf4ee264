/**
 * Prepares `values` for a flat, virtualised list that looks sectioned. Consecutive values with the
 * same `getSectionTitle(value)` form a section.
 *
 * @template {{id: string}} T
 * @param {T[]} values
 * @param {(value: T) => string} getSectionTitle
 * @returns {{id: string, value: T, sectionTitle: string, isFirst: boolean, isLast: boolean}[]}
 */
export function createSectionItems(values, getSectionTitle) {
  const titles = values.map(getSectionTitle);
  return values.map((value, index) => ({
    id: value.id,
    value,
    sectionTitle: titles[index],
    isFirst: titles[index] !== titles[index - 1],
    isLast: titles[index] !== titles[index + 1],
  }));
}
