import { ListRow } from '../../src/components/ListRow';
import { Notice } from '../../src/components/Notice';
import { RowGroup } from '../../src/components/RowGroup';
import { Text } from '../../src/components/Text';
import { TEST_CARDS } from '../api/testCards';

export function TestCardsSection() {
  return (
    <>
      <Notice icon="credit-card-outline" message="Use any future expiry and any security code." />
      <RowGroup>
        {Object.values(TEST_CARDS).map(({ number, outcome }) => (
          <ListRow key={number} title={outcome} titleVariant="caption">
            <Text selectable variant="headline">
              {number}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
