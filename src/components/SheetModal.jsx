import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { registerOpenSheet } from '../stores/sheetStore';
import { createThemedStyles, radius, spacing } from '../theme';

/** Keeps VoiceOver inside the sheet. */
function Container({ children }) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop({ style, ...backdropProps }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes this sheet"
      style={[style, styles.backdrop]}
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** The modal behind `Sheet`. It slides in when it mounts and out when it unmounts. */
export function SheetModal({ onClose, children }) {
  const modalRef = useRef(null);
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onClose);
  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    return () => modal.dismiss();
  }, []);

  function handleDismiss() {
    // The library also reports the end of the exit animation that follows an unmount.
    const isMounted = modalRef.current !== null;
    if (isMounted) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {children}
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.chip,
    backgroundColor: colors.border,
  },
}));
