import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, sizes } from '../theme';

import { EmptyView } from './EmptyView';

/** Shown outside the navigators, so it cannot use `Screen`. */
export function CrashView({ onRestart }) {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyView
          icon="alert-circle-outline"
          tone="error"
          title="Something went wrong"
          message="Passfold couldn’t show that screen. Your bookings and wallet are safe."
          actionLabel="Start again"
          onAction={onRestart}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: sizes.screenPadding },
}));
