import { pluralize } from '../../utils/text';
import { SectionHeading } from '../SectionHeading';
import { Stepper } from '../Stepper';
import { Text } from '../Text';

/** Chooses the party size of a waitlist entry. */
export function PartySizeStepper({ value, maxValue, onChange }) {
  return (
    <>
      <SectionHeading title="Wait for" />
      <Stepper
        value={value}
        valueLabel={pluralize(value, 'place')}
        min={1}
        max={maxValue}
        decrementLabel="One place fewer"
        incrementLabel="One more place"
        onChange={onChange}
      />
      {value > 1 && (
        <Text variant="caption" color="textSecondary" align="center">
          You add everyone’s names when it’s your turn.
        </Text>
      )}
    </>
  );
}
