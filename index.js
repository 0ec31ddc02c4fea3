import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createPhoneServices } from './src/services/createPhoneServices';

const services = createPhoneServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
