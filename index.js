import { App } from '@/app/App';
import { launch } from '@/app/launch';
import { createServices } from '@/services/createServices';
import { devicePush } from '@/services/devicePush';

const services = createServices({ push: devicePush });

launch(services, () => <App services={services} />);
