import { createMoney, defineFactory } from './common';

export const createProduct = defineFactory({
  id: 'product-1',
  businessId: 'business-1',
  type: 'pack',
  name: '10-class pack',
  price: createMoney(12000),
  validityDays: 90,
  creditsTotal: 10,
  categories: [],
  coversCompanions: false,
  isArchived: false,
});
