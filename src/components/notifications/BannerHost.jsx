import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useBannerStore } from '../../stores/bannerStore';
import { spacing } from '../../theme';
import { Banner } from './Banner';

/** Shows the queued banners above every screen and sheet, one at a time. */
export function BannerHost() {
  const insets = useSafeAreaInsets();
  const notification = useBannerStore((state) => state.queue[0]);
  const openNotification = useOpenNotification();

  return (
    <View style={[styles.host, { top: insets.top + spacing.xs }]}>
      {notification && <Banner key={notification.id} notification={notification} onOpen={openNotification} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.s, right: spacing.s, pointerEvents: 'box-none' },
});
