import { useState } from 'react';

import { useOpenBusiness } from '../../hooks/businesses/useOpenBusiness';
import { useActiveBusinessId } from '../../hooks/useActiveBusiness';
import { TextLink } from '../TextLink';

import { BusinessCard } from './BusinessCard';
import { CrossBusinessBookings } from './CrossBusinessBookings';
import { UnlinkBusinessSheet } from './UnlinkBusinessSheet';

/** The user's businesses, followed by their upcoming bookings at all of them. */
export function LinkedBusinesses({ businesses }) {
  const activeBusinessId = useActiveBusinessId();
  const openBusiness = useOpenBusiness();
  const [isUnlinkSheetOpen, setIsUnlinkSheetOpen] = useState(false);

  return (
    <>
      {businesses.map((business) => (
        <BusinessCard
          key={business.id}
          business={business}
          isActive={business.id === activeBusinessId}
          onPress={() => openBusiness(business)}
        />
      ))}
      <CrossBusinessBookings businesses={businesses} />
      <TextLink label="Remove a place" onPress={() => setIsUnlinkSheetOpen(true)} />
      {isUnlinkSheetOpen && (
        <UnlinkBusinessSheet businesses={businesses} onClose={() => setIsUnlinkSheetOpen(false)} />
      )}
    </>
  );
}
