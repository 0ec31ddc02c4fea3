import { ServiceTypeFormScreen } from './screens/ServiceTypeFormScreen';
import { ServiceTypesScreen } from './screens/ServiceTypesScreen';

export const SERVICE_TYPE_ROUTES = [
  { name: 'ServiceTypes', component: ServiceTypesScreen },
  { name: 'ServiceTypeForm', component: ServiceTypeFormScreen },
];
