import type { Page } from '../page';
import { alertsPage } from './alerts';
import { auditPage } from './audit';
import { categoriesPage } from './categories';
import { categoryPage, newCategoryPage } from './category';
import { depositsPage } from './deposits';
import { offersPage } from './offers';
import { offerSuggestionsPage } from './offerSuggestions';
import { orderPage } from './order';
import { ordersPage } from './orders';
import { paymentPage } from './payment';
import { paymentsPage } from './payments';
import { payoutsPage } from './payouts';
import { PRICE_LIST_PAGES } from './priceList';
import { newProductPage, productPage } from './product';
import { productsPage } from './products';
import { sourcesPage } from './sources';
import { statementsPage } from './statements';
import { supplierPage } from './supplier';
import { suppliersPage } from './suppliers';
import { todayPage } from './today';
import { userPage } from './user';
import { usersPage } from './users';

export const PAGES: Page[] = [
  todayPage,
  ordersPage,
  orderPage,
  paymentsPage,
  paymentPage,
  depositsPage,
  statementsPage,
  sourcesPage,
  alertsPage,
  usersPage,
  userPage,
  payoutsPage,
  suppliersPage,
  supplierPage,
  offersPage,
  offerSuggestionsPage,
  productsPage,
  newProductPage,
  productPage,
  categoriesPage,
  newCategoryPage,
  categoryPage,
  ...PRICE_LIST_PAGES,
  auditPage,
];
