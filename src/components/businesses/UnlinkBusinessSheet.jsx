import { useState } from 'react';

import { useUnlinkBusiness } from '../../hooks/businesses/useBusinesses';
import { useIsOnline } from '../../hooks/useIsOnline';
import { BusinessLogo } from '../BusinessLogo';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';
import { RowGroup } from '../RowGroup';
import { SelectableRow } from '../SelectableRow';

/** Lets the user choose one of `businesses` and remove it from their list. It is open while mounted. */
export function UnlinkBusinessSheet({ businesses, onClose }) {
  const isOnline = useIsOnline();
  const unlinkMutation = useUnlinkBusiness();
  const [selectedId, setSelectedId] = useState(null);
  const selectedBusiness = businesses.find(({ id }) => id === selectedId);
  const isBlocked =
    Boolean(selectedBusiness?.nextBooking) || unlinkMutation.error?.code === 'invalid_state';

  function selectBusiness(business) {
    unlinkMutation.reset();
    setSelectedId(business.id);
  }

  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title="Remove a place"
      message="You’ll stop hearing from it. Your wallet there is kept in case you add it again."
      confirmLabel="Remove"
      onConfirm={() => unlinkMutation.mutate(selectedId, { onSuccess: onClose })}
      isLoading={unlinkMutation.isPending}
      isDisabled={!selectedBusiness || isBlocked || !isOnline}
      error={isBlocked ? null : unlinkMutation.error}
    >
      <RowGroup role="radiogroup" aria-label="Your places">
        {businesses.map((business) => (
          <SelectableRow
            key={business.id}
            leading={<BusinessLogo business={business} />}
            title={business.name}
            subtitle={business.town}
            isSelected={business.id === selectedId}
            isDisabled={unlinkMutation.isPending}
            onPress={() => selectBusiness(business)}
          />
        ))}
      </RowGroup>
      {isBlocked && (
        <Notice
          tone="warning"
          title="You still have plans here"
          message="Cancel your bookings and leave any waitlists first."
        />
      )}
      <OfflineNotice message="Removing a place needs a connection." />
    </ConfirmationSheet>
  );
}
