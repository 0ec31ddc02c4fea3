import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createPhoneServices } from '../src/services/createPhoneServices';
import { createFakeSquareServices } from './square/createFakeSquareServices';

export function startOnPhone() {
  const services = { ...createPhoneServices(), ...createFakeSquareServices() };
  registerRootComponent(() => <App services={services} />);
}
