import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Schedule tab, filtered by its optional `category`. */
export function useOpenSchedule() {
  const navigation = useNavigation();
  return (category) =>
    navigation.navigate('Tabs', { screen: 'Schedule', params: { category } }, { pop: true });
}
