import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { color, radius, space } from '@/constants/theme';
import { SAMPLE_LOGINS } from '../samples/logins';
import { followDesk } from './followDesk';

function Strip({ session, deskUrl }) {
  const [news, setNews] = useState('Made-up sample logins. Tap one, or type its address above.');
  const tapped = useRef(null);

  useEffect(
    () =>
      followDesk(deskUrl, ({ email, code }) => {
        if (!code) return;
        setNews(`Code for ${email}: ${code}`);
        if (email === tapped.current)
          session.verifyCode(email, code).catch(({ message }) => setNews(message));
      }),
    [deskUrl, session],
  );

  function signInAs(email) {
    tapped.current = email;
    session.requestCode(email).catch(({ message }) => setNews(message));
  }
  return (
    <View style={styles.strip}>
      <Text kind="smallLabel" color={color.button} selectable>
        {news}
      </Text>
      <ScrollView horizontal contentContainerStyle={styles.logins}>
        {SAMPLE_LOGINS.map(({ email, about }) => (
          <Tap key={email} onPress={() => signInAs(email)} style={styles.login}>
            <Text kind="smallLabel" color={color.white}>
              {email}
            </Text>
            <Text kind="tiny" color={color.blob}>
              {about}
            </Text>
          </Tap>
        ))}
      </ScrollView>
    </View>
  );
}

/** A strip under the sign-in screen, gone once someone is signed in. */
export function SampleLogins(props) {
  return useStore(props.session.store, ({ current }) => current) ? null : <Strip {...props} />;
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, padding: space.md, paddingBottom: space.lg, backgroundColor: color.ink },
  logins: { gap: space.sm },
  login: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.row,
  },
});
