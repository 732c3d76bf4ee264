import { CATEGORIES, getCategoryPluralLabel } from '../../utils/categories';
import { ChipGroup } from '../ChipGroup';

/** Offers the categories that `scheduleDays` has. A null `value` stands for all of them. */
export function CategoryChips({ scheduleDays, value, onChange }) {
  const categories = CATEGORIES.filter(
    (category) =>
      category === value || scheduleDays.some((day) => day.categories.includes(category)),
  );
  if (categories.length === 0) {
    return null;
  }
  const options = [
    { value: null, label: 'All' },
    ...categories.map((category) => ({ value: category, label: getCategoryPluralLabel(category) })),
  ];

  return <ChipGroup label="Category" options={options} value={value} onChange={onChange} />;
}
