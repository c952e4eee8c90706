import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { NotLoaded } from '@/components/states/Loaded';
import { useLayout } from '@/hooks/useLayout';
import { useOnline } from '@/hooks/useOnline';
import { UNREACHABLE } from '@/services/api';

const useScript = create(() => ({ screens: null, error: null }));
const wrappers = {};

/** A browser gets the inner screens as a second script, so that the first screen needn't wait for them. */
export const fetchInnerScreens = () =>
  import('./innerScreens').then(
    (screens) => useScript.setState({ screens }),
    () => useScript.setState({ error: UNREACHABLE }),
  );

function AwaitedScreen() {
  const error = useScript((script) => script.error);
  const online = useOnline();
  useEffect(() => void fetchInnerScreens(), [online]);
  return (
    <View style={{ padding: useLayout().gutter }}>
      <NotLoaded read={{ error, refresh: fetchInnerScreens }} />
    </View>
  );
}

export const innerScreen = (name) =>
  (wrappers[name] ??= function InnerScreen(props) {
    const Screen = useScript(({ screens }) => screens?.[name] ?? AwaitedScreen);
    return <Screen {...props} />;
  });
