import App from '@cavalcade/frontend/App';
import { registerCarDisplay } from '@cavalcade/frontend/src/car/registerCarDisplay';
import { navigationRef } from '@cavalcade/frontend/src/navigation/navigationRef';
import { createServices } from '@cavalcade/frontend/src/services/createServices';
import { createDeviceServices } from '@cavalcade/frontend/src/services/deviceServices';
import '@cavalcade/frontend/src/services/location/locationTask';
import { createFakeBilling } from '@cavalcade/frontend/test/support/fakeBilling';
import { createFakePlatformSignIn } from '@cavalcade/frontend/test/support/fakePlatformSignIn';
import { registerRootComponent } from 'expo';
import { DEV_API_URL } from './app/apiUrl';
import CarPanel from './app/car/CarPanel';
import { createCarSimulator } from './app/car/carSimulator';
import { createDriveSimulator } from './app/simulator/driveSimulator';
import SimulatorPanel from './app/simulator/SimulatorPanel';
import { createFakeNotifier } from './fakeNotifier';

const deviceServices = createDeviceServices();
const simulator = createDriveSimulator(deviceServices);
const services = createServices({
  ...deviceServices,
  ...simulator.deviceServices,
  apiUrl: DEV_API_URL,
  billing: createFakeBilling(),
  notifier: createFakeNotifier({
    permission: 'granted',
    onDeliver: (reminder) => console.info('Notification delivered', reminder),
  }),
  platformSignIn: createFakePlatformSignIn({ email: 'platform@cavalcade.test' }),
});
simulator.attach(services);
registerCarDisplay(services);
const carSimulator = createCarSimulator(services);

// For the debugger console and the screenshot runner.
globalThis.cavalcade = { services, navigationRef, simulator, carSimulator };
// A browser under automation is taking screenshots, which show only the product.
const isAutomated = Boolean(globalThis.navigator.webdriver);

registerRootComponent(() => (
  <>
    <App services={services} />
    <SimulatorPanel simulator={simulator} />
    <CarPanel carSimulator={carSimulator} isTabHidden={isAutomated} />
  </>
));
