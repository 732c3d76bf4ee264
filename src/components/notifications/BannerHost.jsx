import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBusinesses } from '../../hooks/businesses/useBusinesses';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useBannerStore } from '../../stores/bannerStore';
import { spacing } from '../../theme';

import { Banner } from './Banner';

/** Shows the queued banners above every screen and sheet, one at a time. */
export function BannerHost() {
  const insets = useSafeAreaInsets();
  const notification = useBannerStore((state) => state.queue[0]);
  const { data: businesses } = useBusinesses();
  const business = businesses?.find(({ id }) => id === notification?.businessId);
  const openNotification = useOpenNotification();

  return (
    <View style={[styles.host, { top: insets.top + spacing.xs }]}>
      {notification && (
        <Banner
          key={notification.id}
          notification={notification}
          businessName={business?.name}
          onOpen={openNotification}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.s, right: spacing.s, pointerEvents: 'box-none' },
});
