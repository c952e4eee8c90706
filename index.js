import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { createServices } from '@/services/createServices';
import { devicePush } from '@/services/devicePush';

const services = createServices({ push: devicePush });

registerRootComponent(() => <App services={services} />);
