import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { radius, sizes } from '../../theme';
import { insertDateSeparators } from '../../utils/waivers/dateInput';
import { EMPTY_INPUT } from '../../utils/waivers/waiverAnswers';
import { Checkbox } from '../Checkbox';
import { RowGroup } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';
import { SelectableRow } from '../SelectableRow';
import { TextField } from '../TextField';

import { WaiverQuestion } from './WaiverQuestion';

const BOOLEAN_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** The control for a waiver's `field`, bound to the form value `name`. */
export function WaiverField({ control, name, field }) {
  const controller = useController({ control, name });
  const { value, onChange } = controller.field;
  const error = controller.fieldState.error?.message;
  const label = field.required ? field.label : `${field.label} (optional)`;

  /** Selecting an optional field's current option again withdraws the answer. */
  function selectOption(option) {
    onChange(option === value && !field.required ? EMPTY_INPUT : option);
  }

  switch (field.type) {
    case 'checkbox':
      return <Checkbox label={label} value={value} onChange={onChange} error={error} />;
    case 'boolean':
      return (
        <WaiverQuestion label={label} error={error}>
          <SegmentedControl
            label={label}
            options={BOOLEAN_OPTIONS}
            value={value}
            onChange={selectOption}
          />
        </WaiverQuestion>
      );
    case 'choice':
      return (
        <WaiverQuestion label={label} error={error}>
          <RowGroup role="radiogroup" aria-label={label} style={styles.options}>
            {field.options.map((option) => (
              <SelectableRow
                key={option}
                title={option}
                titleVariant="body"
                isSelected={option === value}
                onPress={() => selectOption(option)}
                style={styles.option}
              />
            ))}
          </RowGroup>
        </WaiverQuestion>
      );
    case 'date':
      return (
        <TextField
          label={label}
          value={value}
          onChangeText={(text) => onChange(insertDateSeparators(text))}
          error={error}
          icon="calendar-outline"
          placeholder="DD/MM/YYYY"
          inputMode="numeric"
          enterKeyHint="done"
        />
      );
    default:
      return (
        <TextField
          label={label}
          value={value}
          onChangeText={onChange}
          error={error}
          autoComplete="off"
          enterKeyHint="done"
        />
      );
  }
}

const styles = StyleSheet.create({
  options: { paddingVertical: 0, borderRadius: radius.control, boxShadow: 'none' },
  option: { minHeight: sizes.minTouchTarget },
});
