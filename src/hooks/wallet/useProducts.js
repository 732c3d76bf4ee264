import { createProductOrder, listProducts } from '../../api/products';
import { useBusinessMutation } from '../useApiMutation';
import { selectItems, useBusinessQuery } from '../useApiQuery';

const PRODUCTS_QUERY = { queryKey: ['products'], request: listProducts };

export function useProducts() {
  return useBusinessQuery({ ...PRODUCTS_QUERY, select: selectItems });
}

/** The query of one product that is on sale, disabled while `productId` is undefined. */
export function useProduct(productId) {
  return useBusinessQuery({
    ...PRODUCTS_QUERY,
    select: ({ items }) => items.find(({ id }) => id === productId),
    enabled: Boolean(productId),
  });
}

/** Takes the product's id, and results in a pending order. */
export function useCreateProductOrder() {
  return useBusinessMutation({ request: createProductOrder });
}
