import { EmptyView } from '../../components/EmptyView';
import { EntitlementList } from '../../components/wallet/EntitlementList';
import { OpenProductsButton } from '../../components/wallet/OpenProductsButton';

/** The Wallet's packs. */
export function PacksTab({ navigation }) {
  return (
    <EntitlementList
      types={['pack']}
      actions={<OpenProductsButton label="Buy a pack" firstType="pack" />}
      empty={
        <EmptyView
          title="No packs yet"
          message="Pay for several visits at once. Each booking then takes one credit."
          actionLabel="Buy a pack"
          onAction={() => navigation.navigate('Products', { firstType: 'pack' })}
        />
      }
    />
  );
}
