import { registerRootComponent } from 'expo';
import App from './App';
import { registerCarDisplay } from './src/car/registerCarDisplay';
import { createServices } from './src/services/createServices';
import { createDeviceServices } from './src/services/deviceServices';
import './src/services/location/locationTask';

const services = createServices(createDeviceServices());

registerCarDisplay(services);
registerRootComponent(() => <App services={services} />);
