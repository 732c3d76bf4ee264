import { useState } from 'react';

import { useAccount } from './useAccount';

/**
 * Defers `action` until the user has a name, which a new account lacks.
 *
 * @returns {[Function, object]} The deferring function, and the props of a `NamePromptSheet`.
 */
export function useNamePrompt(action) {
  const isNameMissing = useAccount().data?.name === '';
  const [deferredArgument, setDeferredArgument] = useState(null);

  function runAction(argument) {
    if (isNameMissing) {
      setDeferredArgument(argument);
    } else {
      action(argument);
    }
  }

  function closePrompt() {
    setDeferredArgument(null);
  }

  function resumeAction() {
    closePrompt();
    action(deferredArgument);
  }

  return [
    runAction,
    { isOpen: deferredArgument !== null, onClose: closePrompt, onSaved: resumeAction },
  ];
}
