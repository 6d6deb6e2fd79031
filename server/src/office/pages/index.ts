import type { Download, Page } from '../page';
import { alertsPage } from './alerts';
import { auditPage } from './audit';
import { booksDownload, booksPage } from './books';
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
import { PRICE_LIST_PAGES, priceListDownload } from './priceList';
import { problemsPage } from './problems';
import { newProductPage, productPage } from './product';
import { productsPage } from './products';
import { searchPage } from './search';
import { sitePage } from './site';
import { sourcesPage } from './sources';
import { staffPage } from './staff';
import { statementsPage } from './statements';
import { supplierPage } from './supplier';
import { suppliersPage } from './suppliers';
import { todayPage } from './today';
import { userPage } from './user';
import { usersPage } from './users';

export const PAGES: Page[] = [
  todayPage,
  searchPage,
  ordersPage,
  orderPage,
  paymentsPage,
  paymentPage,
  depositsPage,
  statementsPage,
  sourcesPage,
  alertsPage,
  problemsPage,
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
  booksPage,
  staffPage,
  sitePage,
  auditPage,
];

export const DOWNLOADS: Download[] = [priceListDownload, booksDownload];
