import { useLinkBusiness } from '../../hooks/businesses/useBusinesses';
import { useOpenBusiness } from '../../hooks/businesses/useOpenBusiness';
import { describeClosedLink } from '../../utils/paymentLinks/paymentLinkText';
import { EmptyView } from '../EmptyView';
import { ErrorNotice } from '../ErrorNotice';

/** A paid, expired or cancelled payment `link`, with a way into its business. */
export function ClosedLinkView({ link }) {
  const { route, ...description } = describeClosedLink(link);
  const linkMutation = useLinkBusiness();
  const openBusiness = useOpenBusiness();

  // A companion who never accepted the link is not linked to the business yet.
  function openRoute() {
    linkMutation.mutate(link.business.id, {
      onSuccess: (business) => openBusiness(business, route),
    });
  }

  return (
    <>
      <ErrorNotice error={linkMutation.error} />
      <EmptyView {...description} onAction={openRoute} isActionLoading={linkMutation.isPending} />
    </>
  );
}
