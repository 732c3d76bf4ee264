import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { IconButton } from '../IconButton';

/** The header of a confirmation, which has no earlier step to go back to. */
export function CloseBar() {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="close"
      label="Close"
      onPress={() => navigation.goBack()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end' },
});
