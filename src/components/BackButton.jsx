import { useNavigation } from '@react-navigation/native';

import { IconButton } from './IconButton';

export function BackButton() {
  const navigation = useNavigation();

  return <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />;
}
