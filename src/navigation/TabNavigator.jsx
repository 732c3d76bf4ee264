import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '../components/TabBar';
import { getScreens } from './screens/screenGroups';

const Tab = createBottomTabNavigator();

const TAB_NAMES = ['Home', 'Schedule', 'Bookings', 'Wallet', 'Settings'];
const TAB_SCREENS = getScreens('tabs');

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
