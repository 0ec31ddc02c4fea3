import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { parseIsoDate } from '../../src/utils/dates';
import { createBrowserServices } from './createBrowserServices';
import { loadScenario } from './loadScenario';
import { isDesktopWindow, showPhoneFrame } from './phoneFrame';

/** docs/development.md lists the query parameters. */
export async function startPreview() {
  if (isDesktopWindow()) {
    showPhoneFrame();
    return;
  }
  const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
  const services = createBrowserServices({ squareMode: parameters.square });
  if (parameters.today) {
    services.clock.setNow(parseIsoDate(parameters.today));
  }
  await loadScenario(services, parameters);

  // Browser tests define prepareVanbookServices and read vanbookServices.
  await window.prepareVanbookServices?.(services);
  window.vanbookServices = services;
  registerRootComponent(() => <App services={services} />);
}
