import { useNavigation } from '@react-navigation/native';

import { describeWaiverStatus } from '../../utils/waivers/waiverStatus';
import { ListRow } from '../ListRow';

/** A row for a `WaiverStatus`. It opens the form, or what the user signed. */
export function WaiverRow({ waiver }) {
  const navigation = useNavigation();
  const { id, title, isSigned } = waiver;

  return (
    <ListRow
      icon={isSigned ? 'check-decagram-outline' : 'draw-pen'}
      tone={isSigned ? 'success' : 'info'}
      title={title}
      subtitle={describeWaiverStatus(waiver)}
      actionLabel={isSigned ? undefined : 'Sign'}
      onPress={() =>
        navigation.navigate(isSigned ? 'SignedWaiver' : 'WaiverForm', { waiverId: id })
      }
    />
  );
}
