import { useNavigation } from '@react-navigation/native';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';

/** Links to the user's records at the active business. */
export function BusinessSection() {
  const navigation = useNavigation();
  const business = useActiveBusiness();

  return (
    <>
      <SectionHeading title={business.name} />
      <RowGroup>
        <ListRow
          icon="draw"
          tone="info"
          title="Forms"
          subtitle="Signed, and still to sign"
          onPress={() => navigation.navigate('Waivers')}
        />
        <ListRow
          icon="credit-card-clock-outline"
          tone="accent"
          title="Charge requests"
          subtitle="Waiting for you, and past"
          onPress={() => navigation.navigate('ChargeRequests')}
        />
      </RowGroup>
    </>
  );
}
