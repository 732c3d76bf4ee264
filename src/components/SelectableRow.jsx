import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A `ListRow` that is one option of a single choice. Give its `RowGroup` the role `radiogroup`. */
export function SelectableRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'control' : 'inputBorder'}
        />
      }
      {...rowProps}
    />
  );
}
