import { EmptyView } from '../../components/EmptyView';
import { EntitlementList } from '../../components/wallet/EntitlementList';
import { OpenProductsButton } from '../../components/wallet/OpenProductsButton';

/** The Wallet's passes and memberships. */
export function PassesTab({ navigation }) {
  return (
    <EntitlementList
      types={['pass', 'membership']}
      actions={<OpenProductsButton label="Buy a pass" firstType="pass" />}
      empty={
        <EmptyView
          icon="card-account-details-outline"
          title="No passes or memberships"
          message="A pass covers every visit while it lasts, and a membership gets you member rates."
          actionLabel="Buy a pass"
          onAction={() => navigation.navigate('Products', { firstType: 'pass' })}
        />
      }
    />
  );
}
