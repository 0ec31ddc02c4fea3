import { ProfessionSetupScreen } from '../onboarding/screens/ProfessionSetupScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';

export const SETTINGS_ROUTES = [
  { name: 'ProfessionSetup', component: ProfessionSetupScreen },
  { name: 'Privacy', component: PrivacyScreen },
];
