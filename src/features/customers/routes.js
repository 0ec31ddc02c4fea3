import { CustomerFormScreen } from './screens/CustomerFormScreen';
import { CustomerScreen } from './screens/CustomerScreen';

export const CUSTOMER_ROUTES = [
  { name: 'Customer', component: CustomerScreen },
  { name: 'CustomerForm', component: CustomerFormScreen },
];
