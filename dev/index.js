import { View } from 'react-native';
import { App } from '@/app/App';
import { launch } from '@/app/launch';
import { createServices } from '@/services/createServices';
import { createFakePush } from './standIns/fakePush';
import { SampleLogins } from './standIns/SampleLogins';

// Set by `npm run dev`. The browser tests leave it out and fire the fake by hand.
const deskUrl = process.env.EXPO_PUBLIC_DESK_URL;

const push = createFakePush(deskUrl);
const services = createServices({ push });
globalThis.fakePush = push;

launch(services, () => (
  <View style={{ flex: 1 }}>
    <App services={services} />
    {deskUrl && <SampleLogins session={services.session} deskUrl={deskUrl} />}
  </View>
));
