import { BusinessDetailsScreen } from './screens/BusinessDetailsScreen';

export const REPORT_ROUTES = [{ name: 'BusinessDetails', component: BusinessDetailsScreen }];
