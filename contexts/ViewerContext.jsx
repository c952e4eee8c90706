import { createContext, useContext } from 'react';
import { scopeOf } from '@/services/session';

const ViewerContext = createContext(null);

/** Gives the screens their signed-in user and the open school. */
export function ViewerProvider({ signedIn, children }) {
  const { profile, environmentId } = signedIn;
  const viewer = {
    ...profile,
    scope: scopeOf(signedIn),
    school: profile.environments.find(({ id }) => id === environmentId),
    isPrincipal: profile.role === 'principal',
  };
  return <ViewerContext value={viewer}>{children}</ViewerContext>;
}

export const useViewer = () => useContext(ViewerContext);
