import { useQuery } from '@tanstack/react-query';

import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Notice } from '../../src/components/Notice';
import { QueryView } from '../../src/components/QueryView';
import { Text } from '../../src/components/Text';
import { findPaymentLinkRoute } from '../../src/navigation/useDeepLinks';
import { requestNavigation } from '../../src/stores/navigationStore';

import { useDevTools } from './DevToolsContext';

const MAX_EMAIL_COUNT = 20;

export function EmailsSection() {
  const { devApi } = useDevTools();
  const query = useQuery({
    queryKey: ['emails'],
    queryFn: () => devApi.listEmails(),
    refetchInterval: 2_000,
  });

  return (
    <QueryView
      query={query}
      isEmpty={(emails) => emails.length === 0}
      empty={<Notice message="Emails that the server sends, such as sign-in codes, appear here." />}
    >
      {(emails) =>
        emails
          .slice(0, MAX_EMAIL_COUNT)
          .map((email, index) => <EmailCard key={index} email={email} />)
      }
    </QueryView>
  );
}

function EmailCard({ email }) {
  const { closePanel } = useDevTools();
  const paymentLinkRoute = findPaymentLinkRoute(email.text);

  function openPaymentLink() {
    requestNavigation({ route: paymentLinkRoute });
    closePanel();
  }

  return (
    <Card>
      <Text selectable variant="small" color="textSecondary">
        To {email.to}
      </Text>
      <Text selectable variant="headline">
        {email.subject}
      </Text>
      <Text selectable variant="caption">
        {email.text.trim()}
      </Text>
      {paymentLinkRoute && (
        <Button label="Open in Passfold" variant="tonal" size="small" onPress={openPaymentLink} />
      )}
    </Card>
  );
}
