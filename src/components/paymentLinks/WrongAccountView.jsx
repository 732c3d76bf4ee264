import { useRoute } from '@react-navigation/native';

import { useSignOut } from '../../hooks/auth/useAuthSession';
import { requestNavigation } from '../../stores/navigationStore';
import { getBookerLabel } from '../../utils/paymentLinks/paymentLinkText';
import { EmptyView } from '../EmptyView';

/** For a payment `link` that was sent to another email. The link reopens after the next sign-in. */
export function WrongAccountView({ link }) {
  const { name, params } = useRoute();
  const signOutMutation = useSignOut();

  async function switchAccount() {
    await signOutMutation.mutateAsync();
    requestNavigation({ route: { name, params } });
  }

  return (
    <EmptyView
      icon="account-switch-outline"
      tone="info"
      title="This link is for another account"
      message={`${getBookerLabel(link)} sent it to ${link.maskedEmail}. Sign in with that email to open it.`}
      actionLabel="Switch account"
      onAction={switchAccount}
      isActionLoading={signOutMutation.isPending}
    />
  );
}
