import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ListRow } from '../../src/components/ListRow';
import { Notice } from '../../src/components/Notice';
import { QueryView } from '../../src/components/QueryView';
import { RowGroup } from '../../src/components/RowGroup';
import { SectionHeading } from '../../src/components/SectionHeading';
import { useActiveBusiness } from '../../src/hooks/useActiveBusiness';
import { useAuthStore } from '../../src/stores/authStore';
import { formatDayTime } from '../../src/utils/dateTime';
import { joinDetails } from '../../src/utils/text';

import { ActionRow } from './ActionRow';
import { CUSTOMER_ACTIONS } from './customerActions';
import { useDevTools } from './DevToolsContext';
import { SESSION_ACTIONS } from './sessionActions';
import { loadStaffContext } from './staffContext';

/** What the active business's back office can do to the signed-in user and to its sessions. */
export function StaffSection() {
  const { devApi } = useDevTools();
  const business = useActiveBusiness();
  const token = useAuthStore((state) => state.credentials?.token);
  const query = useQuery({
    queryKey: ['staffContext'],
    queryFn: () => loadStaffContext(devApi, token, business),
    enabled: business !== null,
  });

  if (!business) {
    return <Notice message="Sign in and open a place to act as its staff." />;
  }
  return <QueryView query={query}>{(context) => <StaffActions context={context} />}</QueryView>;
}

function StaffActions({ context }) {
  const [session, setSession] = useState(null);

  if (session) {
    return (
      <>
        <RowGroup>
          <SessionRow session={session} actionLabel="Change" onPress={() => setSession(null)} />
        </RowGroup>
        <ActionRows actions={SESSION_ACTIONS} context={{ ...context, sessionId: session.id }} />
      </>
    );
  }
  return (
    <>
      <SectionHeading title="This customer" />
      <ActionRows actions={CUSTOMER_ACTIONS} context={context} />
      <SectionHeading title="Fill, free, change or cancel a session" />
      <RowGroup>
        {context.sessions.map((item) => (
          <SessionRow key={item.id} session={item} onPress={() => setSession(item)} />
        ))}
      </RowGroup>
    </>
  );
}

function ActionRows({ actions, context }) {
  return (
    <RowGroup>
      {actions.map(({ title, run }) => (
        <ActionRow key={title} title={title} onRun={() => run(context)} />
      ))}
    </RowGroup>
  );
}

function SessionRow({ session, ...rowProps }) {
  const { title, startsAt, resourceName, statusText } = session;
  const subtitle = joinDetails(formatDayTime(startsAt), resourceName, statusText);

  return <ListRow title={title} titleVariant="label" subtitle={subtitle} {...rowProps} />;
}
