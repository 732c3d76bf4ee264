import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { WalletTabBar } from '../../components/wallet/WalletTabBar';
import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { radius } from '../../theme';

import { BalancesTab } from './BalancesTab';
import { PacksTab } from './PacksTab';
import { PassesTab } from './PassesTab';
import { VouchersTab } from './VouchersTab';

const Tab = createBottomTabNavigator();

/** Everything that the user holds at the active business, in four tabs. */
export function WalletScreen({ navigation }) {
  const business = useActiveBusiness();
  const ordersButton = (
    <Button
      label="Orders"
      icon="receipt-text-outline"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Orders')}
      style={styles.ordersButton}
    />
  );

  return (
    <Screen
      header={<PageHeading overline={business.name} title="Wallet" trailing={ordersButton} />}
      isScrollable={false}
    >
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <WalletTabBar {...props} />}
      >
        <Tab.Screen name="Packs" component={PacksTab} />
        <Tab.Screen name="Passes" component={PassesTab} />
        <Tab.Screen name="Vouchers" component={VouchersTab} />
        <Tab.Screen name="Balances" component={BalancesTab} />
      </Tab.Navigator>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ordersButton: { borderRadius: radius.chip },
});
