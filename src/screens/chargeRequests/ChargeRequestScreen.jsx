import { ChargeRequestContent } from '../../components/chargeRequests/ChargeRequestContent';
import { ChargeRequestFooter } from '../../components/chargeRequests/ChargeRequestFooter';
import { ChargeRequestSkeleton } from '../../components/chargeRequests/ChargeRequestSkeleton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useChargeDecision } from '../../hooks/chargeRequests/useChargeDecision';
import { useConfirmationBannerDismissal } from '../../hooks/notifications/useConfirmationBannerDismissal';
import { useScrollToTopRef } from '../../hooks/useScrollToTopRef';
import { useServerTime } from '../../hooks/useServerTime';
import { getChargeStatus } from '../../utils/chargeRequests/chargeRequests';

export function ChargeRequestScreen({ route }) {
  const decision = useChargeDecision(route.params.chargeRequestId);
  const { chargeRequest, unloadedQuery, progress } = decision;
  const now = useServerTime();
  const scrollViewRef = useScrollToTopRef(progress.hasNotice);
  useConfirmationBannerDismissal(chargeRequest?.orderId);
  const header = <TitleBar title="Charge request" />;

  if (unloadedQuery) {
    return (
      <Screen header={header}>
        <QueryFallback query={unloadedQuery} skeleton={<ChargeRequestSkeleton />} />
      </Screen>
    );
  }

  const status = progress.isAwaitingResult
    ? chargeRequest.status
    : getChargeStatus(chargeRequest, now);
  return (
    <Screen
      ref={scrollViewRef}
      header={header}
      footer={<ChargeRequestFooter decision={decision} status={status} />}
      onRefresh={decision.refetch}
    >
      <ChargeRequestContent decision={decision} status={status} now={now} />
    </Screen>
  );
}
