import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useServices } from '../../hooks/useServices';
import { createGiftMessage } from '../../utils/wallet/vouchers';
import { Button } from '../Button';

/** Opens the share sheet with the code of a `voucher` that has no owner. */
export function ShareGiftButton({ voucher, ...buttonProps }) {
  const business = useActiveBusiness();
  const { sharing } = useServices();

  return (
    <Button
      label="Share as a gift"
      icon="export-variant"
      onPress={() => sharing.shareText(createGiftMessage(voucher, business))}
      {...buttonProps}
    />
  );
}
