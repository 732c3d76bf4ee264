import { useNavigation } from '@react-navigation/native';

import { IconButton } from './IconButton';

/** The round back button. It goes back one screen unless `onPress` is given. */
export function BackButton({ onPress, style }) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="arrow-left"
      label="Back"
      onPress={onPress ?? (() => navigation.goBack())}
      style={style}
    />
  );
}
