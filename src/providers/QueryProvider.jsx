import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '../api/queryClient';
import { createPersistOptions } from '../api/queryPersistence';

focusManager.setEventListener((setIsFocused) => {
  // `inactive` is only a system prompt or sheet above the app.
  const subscription = AppState.addEventListener('change', (state) =>
    setIsFocused(state !== 'background'),
  );
  return () => subscription.remove();
});

// `useConnectionMonitor` alone sets the online state.
onlineManager.setEventListener(() => undefined);

/** Provides the query cache, restored from and saved to the phone's storage. */
export function QueryProvider({ children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
