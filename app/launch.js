import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

/** Starts the services, and shows `Root`. */
export function launch(services, Root) {
  services.start();
  // Yielding lets a browser send the first request, so React loads while the answer is on its way.
  if (Platform.OS === 'web') setTimeout(() => registerRootComponent(Root));
  else registerRootComponent(Root);
}
