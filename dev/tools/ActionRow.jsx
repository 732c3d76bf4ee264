import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../src/components/ListRow';
import { Text } from '../../src/components/Text';

import { useDevTools } from './DevToolsContext';

/**
 * Runs `onRun` and closes the panel, so that the effect shows in the app. If `onRun` fails, or
 * resolves to `{report}`, the panel stays open and the row shows that text.
 */
export function ActionRow({ onRun, ...rowProps }) {
  const { closePanel } = useDevTools();
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: async () => onRun(),
    onSuccess: (result) => !result?.report && closePanel(),
  });
  const outcome = error?.message ?? data?.report;

  return (
    <ListRow
      titleVariant="label"
      isDisabled={isPending}
      onPress={() => mutate()}
      trailing={isPending && <ActivityIndicator />}
      {...rowProps}
    >
      {outcome && (
        <Text variant="captionStrong" color={error ? 'onErrorContainer' : 'onSuccessContainer'}>
          {outcome}
        </Text>
      )}
    </ListRow>
  );
}
