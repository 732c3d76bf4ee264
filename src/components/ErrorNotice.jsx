import { describeError } from '../utils/errorMessages';

import { Notice } from './Notice';

/** A failed action's `error` in the user's words. It renders nothing without one. */
export function ErrorNotice({ error, ...noticeProps }) {
  if (!error) {
    return null;
  }

  return <Notice tone="error" {...describeError(error)} {...noticeProps} />;
}
