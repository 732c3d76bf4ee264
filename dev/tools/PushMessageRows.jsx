import { useQuery } from '@tanstack/react-query';

import { RowGroup } from '../../src/components/RowGroup';
import { SectionHeading } from '../../src/components/SectionHeading';

import { ActionRow } from './ActionRow';
import { useDevTools } from './DevToolsContext';

const TEST_MESSAGE = { title: 'Test message', body: 'Sent from the dev tools.' };

/** Sends a push message, and lists this phone's. Pressing one stands in for tapping it. */
export function PushMessageRows() {
  const { devApi, services } = useDevTools();
  const { pushToken, openMessage } = services.push;
  const { data: messages } = useQuery({
    queryKey: ['pushMessages', pushToken],
    queryFn: () => devApi.listPushMessages(pushToken),
  });

  return (
    <>
      <SectionHeading title="Push messages" />
      <RowGroup>
        <ActionRow
          icon="send-outline"
          title="Send a push message"
          onRun={() => devApi.sendPushMessage({ pushToken, ...TEST_MESSAGE })}
        />
        {messages?.map((message, index) => (
          <ActionRow
            key={index}
            icon="bell-outline"
            title={message.title}
            subtitle={message.body}
            onRun={() => openMessage(message)}
          />
        ))}
      </RowGroup>
    </>
  );
}
