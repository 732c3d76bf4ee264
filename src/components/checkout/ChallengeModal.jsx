import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useServices';
import { sizes } from '../../theme';
import { Divider } from '../Divider';
import { EmptyView } from '../EmptyView';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';

/**
 * Shows the bank's 3-D Secure page at `url`. The page reports nothing back: the result comes from
 * polling the order.
 */
export function ChallengeModal({ url, onClose }) {
  const { WebView } = useServices();
  const insets = useSafeAreaInsets();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  return (
    <Modal
      aria-label="Verify with your bank"
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen
        isScrollable={false}
        header={
          <ListRow
            icon="shield-lock-outline"
            tone="success"
            title="Verify with your bank"
            subtitle="3-D Secure"
            trailing={<IconButton icon="close" label="Close verification" onPress={onClose} />}
            style={styles.header}
          />
        }
      >
        <Divider />
        <View
          style={[styles.page, hasLoadFailed && styles.failedPage, { marginBottom: insets.bottom }]}
        >
          {hasLoadFailed ? (
            <EmptyView
              icon="bank-off-outline"
              tone="warning"
              title="Your bank’s page didn’t load"
              message="Try again, or close this and use another card."
              actionLabel="Retry"
              onAction={() => setHasLoadFailed(false)}
            />
          ) : (
            <WebView url={url} onError={() => setHasLoadFailed(true)} />
          )}
        </View>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 0 },
  page: { flex: 1 },
  failedPage: { paddingHorizontal: sizes.screenPadding },
});
