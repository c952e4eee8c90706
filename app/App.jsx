import { QueryClientProvider } from '@tanstack/react-query';
import { APP_ROLES } from '@transom/domain/roles';
import { useDeferredValue, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Boundary } from '@/components/states/Boundary';
import { Toasts } from '@/components/Toasts';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ViewerProvider } from '@/contexts/ViewerContext';
import { useTappedPush } from '@/hooks/usePush';
import { useRequiredUpdate } from '@/hooks/useRequiredUpdate';
import { useSession } from '@/hooks/useSession';
import { useStartUp } from '@/hooks/useStartUp';
import { scopeOf } from '@/services/session';
import { RecoveryScreen } from './auth/RecoveryScreen';
import { SchoolPickerScreen } from './auth/SchoolPickerScreen';
import { SignInScreen } from './auth/SignInScreen';
import { TeacherScreen } from './auth/TeacherScreen';
import { UpdateScreen } from './auth/UpdateScreen';
import { fetchInnerScreens } from './innerScreen';
import { SchoolNavigator } from './SchoolNavigator';

/** Whatever stands between the user and a school. A link or a tapped push waits until they are through. */
function Entrance() {
  const requiredUpdate = useRequiredUpdate();
  const signedIn = useSession();
  const push = useTappedPush();
  const [linkFollowed, setLinkFollowed] = useState(false);

  if (requiredUpdate) return <UpdateScreen config={requiredUpdate} />;
  if (!signedIn) return <SignInScreen />;
  if (!APP_ROLES.includes(signedIn.profile.role)) return <TeacherScreen />;
  if (!signedIn.environmentId) return <SchoolPickerScreen />;
  return (
    <ViewerProvider key={scopeOf(signedIn)} signedIn={signedIn}>
      <SchoolNavigator push={push} startsAtHome={linkFollowed} onOpened={setLinkFollowed} />
    </ViewerProvider>
  );
}

export function App({ services }) {
  const ready = useStartUp(services);
  // Toasts bring the animation library, which the first screen needn't wait for.
  const drawn = useDeferredValue(ready);
  useEffect(() => void (drawn && fetchInnerScreens()), [drawn]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.cache.client}>
        <SafeAreaProvider>
          <Boundary fallback={(retry) => <RecoveryScreen onRetry={retry} />}>
            {ready && <Entrance />}
          </Boundary>
          {drawn && <Toasts />}
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
