import { createProductOrder, listProducts } from '../../api/products';
import { useBusinessMutation } from '../useApiMutation';
import { selectItems, useBusinessQuery } from '../useApiQuery';

export function useProducts() {
  return useBusinessQuery({ queryKey: ['products'], request: listProducts, select: selectItems });
}

/** Takes the product's id, and results in a pending order. */
export function useCreateProductOrder() {
  return useBusinessMutation({ request: createProductOrder });
}
