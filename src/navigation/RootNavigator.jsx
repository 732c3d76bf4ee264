import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useActiveBusinessId } from '../hooks/useActiveBusiness';
import { getScreens } from './screens/screenGroups';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

/** Registers only the screens that can work now. React Navigation closes the others. */
export function RootNavigator({ isSignedIn }) {
  const businessId = useActiveBusinessId();
  const signedInRouteName = businessId ? 'Tabs' : 'BusinessPicker';

  return (
    <Stack.Navigator
      initialRouteName={isSignedIn ? signedInRouteName : 'SignIn'}
      screenOptions={{ headerShown: false }}
    >
      {renderScreens(isSignedIn ? 'user' : 'signedOut')}
      {isSignedIn && businessId && (
        <Stack.Group navigationKey={businessId}>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          {renderScreens('business')}
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

function renderScreens(groupName) {
  return Object.entries(getScreens(groupName)).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}
