import { describeWaiverStatus } from '../../utils/waivers/waiverStatus';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

/** Lists the `waiverIds` that block the check-in of a `booking`. `onSign` receives the first. */
export function UnsignedWaiversSheet({ waiverIds, booking, onSign, onClose }) {
  const waivers = booking.waivers.filter(({ id }) => waiverIds.includes(id));

  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={
        waiverIds.length === 1
          ? 'One form to sign first'
          : `${waiverIds.length} forms to sign first`
      }
      message="We’ll check you in as soon as you’ve signed."
      confirmLabel="Sign form"
      confirmVariant="primary"
      onConfirm={() => onSign(waiverIds[0])}
    >
      <RowGroup>
        {waivers.map((waiver) => (
          <ListRow
            key={waiver.id}
            icon="draw-pen"
            tone="info"
            title={waiver.title}
            subtitle={describeWaiverStatus(waiver)}
          />
        ))}
      </RowGroup>
    </ConfirmationSheet>
  );
}
