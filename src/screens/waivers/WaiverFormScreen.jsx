import { ErrorView } from '../../components/ErrorView';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { VersionedWaiverForm } from '../../components/waivers/VersionedWaiverForm';
import { useWaivers, useWaiverSignature } from '../../hooks/waivers/useWaivers';

/**
 * Loads a waiver and the user's earlier answers for signing. With the route parameter
 * `checkinBookingId`, signing returns to that booking to finish its check-in.
 */
export function WaiverFormScreen({ navigation, route }) {
  const { waiverId, checkinBookingId } = route.params;
  const waiversQuery = useWaivers();
  const waiver = waiversQuery.data?.find(({ id }) => id === waiverId);
  const hasEarlierSignature =
    Boolean(waiver?.signedVersion) && waiver.signedVersion < waiver.version;
  const signatureQuery = useWaiverSignature(waiverId, { isEnabled: hasEarlierSignature });

  function leaveSignedForm() {
    if (checkinBookingId) {
      navigation.popTo('BookingDetail', { bookingId: checkinBookingId, shouldCheckIn: true });
    } else {
      navigation.popTo('SignedWaiver', { waiverId });
    }
  }

  if (waiver && (!hasEarlierSignature || signatureQuery.data)) {
    return (
      <VersionedWaiverForm
        latestWaiver={waiver}
        previousSignature={signatureQuery.data}
        onSigned={leaveSignedForm}
      />
    );
  }

  const isMissing = !waiver && waiversQuery.isSuccess && waiversQuery.fetchStatus === 'idle';
  return (
    <Screen header={<TitleBar title="Form" />}>
      {isMissing ? (
        <ErrorView error={{ code: 'not_found' }} onRetry={waiversQuery.refetch} />
      ) : (
        <QueryFallback query={waiver ? signatureQuery : waiversQuery} />
      )}
    </Screen>
  );
}
