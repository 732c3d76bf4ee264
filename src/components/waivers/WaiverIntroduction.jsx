import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';
import { Text } from '../Text';

/** The text that the user agrees to, after any notice about the state of the form. */
export function WaiverIntroduction({ body, isPrefilled }) {
  return (
    <>
      <OfflineNotice message="Your answers stay here until you reconnect." />
      {isPrefilled && (
        <Notice
          tone="info"
          icon="history"
          message="This form has changed. Check your earlier answers, then sign it again."
        />
      )}
      {body !== '' && <Text color="textSecondary">{body}</Text>}
    </>
  );
}
