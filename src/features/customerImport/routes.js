import { ImportContactsScreen } from './screens/ImportContactsScreen';
import { ImportCustomersScreen } from './screens/ImportCustomersScreen';
import { ImportExportScreen } from './screens/ImportExportScreen';
import { ImportFileScreen } from './screens/ImportFileScreen';

export const CUSTOMER_IMPORT_ROUTES = [
  { name: 'ImportCustomers', component: ImportCustomersScreen },
  { name: 'ImportExport', component: ImportExportScreen },
  { name: 'ImportContacts', component: ImportContactsScreen },
  { name: 'ImportFile', component: ImportFileScreen },
];
