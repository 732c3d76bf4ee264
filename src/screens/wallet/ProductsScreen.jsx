import { Fragment } from 'react';

import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { TitleBar } from '../../components/TitleBar';
import { ProductCard } from '../../components/wallet/ProductCard';
import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useCreateProductOrder, useProducts } from '../../hooks/wallet/useProducts';
import { describeProductOrderError, groupProducts } from '../../utils/wallet/products';

/** What the business sells, by type, starting with the optional route parameter `firstType`. */
export function ProductsScreen({ navigation, route }) {
  const business = useActiveBusiness();
  const openSchedule = useOpenSchedule();
  const productsQuery = useProducts();
  const orderMutation = useCreateProductOrder();

  function buyProduct({ id }) {
    orderMutation.mutate(id, {
      onSuccess: (order) => navigation.navigate('Checkout', { orderId: order.id }),
    });
  }

  const header = (
    <>
      <TitleBar title="Packs, passes and gifts" />
      {orderMutation.error && (
        <Notice tone="error" {...describeProductOrderError(orderMutation.error)} />
      )}
    </>
  );

  return (
    <Screen header={header} onRefresh={productsQuery.refetch}>
      <QueryView
        query={productsQuery}
        offlineMessage="Buying needs a connection."
        isEmpty={(products) => products.length === 0}
        empty={
          <EmptyView
            icon="storefront-outline"
            title="Nothing on sale yet"
            message={`${business.name} doesn’t sell these in the app. You can still pay visit by visit.`}
            actionLabel="See the schedule"
            onAction={openSchedule}
          />
        }
      >
        {(products) =>
          groupProducts(products, route.params?.firstType).map((group) => (
            <Fragment key={group.title}>
              <SectionHeading title={group.title} />
              {group.products.map((product) => (
                <ProductCard
                  key={product.id}
                  product={product}
                  isLoading={orderMutation.isPending && orderMutation.variables === product.id}
                  onBuy={() => buyProduct(product)}
                />
              ))}
            </Fragment>
          ))
        }
      </QueryView>
    </Screen>
  );
}
