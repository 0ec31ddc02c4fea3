import { SquareScreen } from './screens/SquareScreen';
import { TransactionsScreen } from './screens/TransactionsScreen';

export const SQUARE_ROUTES = [
  { name: 'Square', component: SquareScreen },
  { name: 'Transactions', component: TransactionsScreen },
];
