import { pluralize } from '../../utils/text';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';

/** The effects of account deletion that are the same at every business. */
export function ErasedDataList({ savedCardCount }) {
  return (
    <>
      <SectionHeading variant="title" title="Your details" />
      <RowGroup>
        <ListRow
          icon="account-remove-outline"
          title="Profile, forms and inbox"
          subtitle="Erased, with your answers and signatures"
        />
        {savedCardCount > 0 && (
          <ListRow
            icon="credit-card-remove-outline"
            title={pluralize(savedCardCount, 'saved card')}
            subtitle="Deleted. Refunds still reach you."
          />
        )}
        <ListRow
          icon="timer-off-outline"
          title="Waitlists and charge requests"
          subtitle="Ended, with nothing charged"
        />
        <ListRow
          icon="receipt-text-outline"
          title="Receipts"
          subtitle="Kept by each place, without your name, email or phone"
        />
      </RowGroup>
    </>
  );
}
