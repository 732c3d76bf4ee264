import { useServerTime } from '../../hooks/useServerTime';
import { isPaysOwnAllowed } from '../../utils/party/partyRules';
import { describeCompanionPayment } from '../../utils/party/partyText';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

/** Chooses who pays for the companion called `name`, and says what follows from it. */
export function PayerControl({ session, name, paysOwn, onChange }) {
  const now = useServerTime();
  const caption = describeCompanionPayment(session, { name, paysOwn }, now);
  const options = [
    { value: false, label: 'I’ll pay' },
    { value: true, label: 'They pay', isDisabled: !isPaysOwnAllowed(session, now) },
  ];

  return (
    <>
      <SegmentedControl
        label={name ? `Who pays for ${name}` : 'Who pays'}
        options={options}
        value={paysOwn}
        onChange={onChange}
      />
      {caption && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </>
  );
}
