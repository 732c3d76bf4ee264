import { EmptyView } from '../../components/EmptyView';
import { ClosedLinkView } from '../../components/paymentLinks/ClosedLinkView';
import { PaymentInvitation } from '../../components/paymentLinks/PaymentInvitation';
import { PaymentLinkFooter } from '../../components/paymentLinks/PaymentLinkFooter';
import { WrongAccountView } from '../../components/paymentLinks/WrongAccountView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { TitleBar } from '../../components/TitleBar';
import { usePaymentLink } from '../../hooks/paymentLinks/usePaymentLinks';

function renderLink(link) {
  if (!link.isInvitedUser) {
    return <WrongAccountView link={link} />;
  }
  return link.status === 'awaiting' ? (
    <PaymentInvitation link={link} />
  ) : (
    <ClosedLinkView link={link} />
  );
}

/** Shows a companion what their payment link is for. No business needs to be active. */
export function PayScreen({ navigation, route }) {
  const { token } = route.params;
  const linkQuery = usePaymentLink(token);
  const header = <TitleBar title="Pay for your place" />;

  if (linkQuery.error?.code === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyView
          icon="link-variant-off"
          tone="warning"
          title="We don’t recognise this link"
          message="Part of it may be missing. Ask the person who booked to share it again."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  const isPayable = linkQuery.data?.status === 'awaiting' && linkQuery.data.isInvitedUser;
  return (
    <Screen
      header={header}
      footer={isPayable && <PaymentLinkFooter token={token} business={linkQuery.data.business} />}
      onRefresh={linkQuery.refetch}
    >
      <QueryView
        query={linkQuery}
        skeleton={
          <SkeletonList rowCount={3}>
            <Skeleton height={180} />
          </SkeletonList>
        }
      >
        {renderLink}
      </QueryView>
    </Screen>
  );
}
