import { SIGN_IN } from '@transom/domain/limits';
import { StyleSheet } from 'react-native';
import { Porch } from '@/components/auth/Porch';
import { Button, TextButton } from '@/components/Button';
import { Line } from '@/components/Flow';
import { Field } from '@/components/forms/Field';
import { Text } from '@/components/Text';
import { fontSize } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useSignIn } from '@/hooks/useSignIn';

function EmailStep({ email, typeEmail, sendCode, retry, busy, problem }) {
  return (
    <>
      <Field
        label="School email"
        placeholder="name@school.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={email}
        onChange={typeEmail}
        onSubmitEditing={sendCode}
        problem={problem}
      />
      <Button title={retry ? 'Retry' : 'Email me a code'} busy={busy} onPress={retry ?? sendCode} />
      <Text kind="small" centered>
        We’ll send a six-digit code. No password needed.
      </Text>
    </>
  );
}

function CodeStep({ sentTo, code, typeCode, verify, sendCode, changeEmail, retry, busy, problem }) {
  useBackButton(changeEmail);
  return (
    <>
      <Text centered>
        If <Text kind="strong">{sentTo}</Text> has an account, a code is on its way. It works for{' '}
        {SIGN_IN.codeMinutes} minutes.
      </Text>
      <Field
        label="Six-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChange={typeCode}
        onSubmitEditing={verify}
        problem={problem}
        style={styles.code}
      />
      <Button title={retry ? 'Retry' : 'Sign in'} busy={busy} onPress={retry ?? verify} />
      <Line wraps spread>
        <TextButton title="Send a new code" onPress={sendCode} />
        <TextButton title="Change email" onPress={changeEmail} />
      </Line>
    </>
  );
}

export function SignInScreen() {
  const signIn = useSignIn();
  return (
    <Porch wordmark title="Transom" text="See how every classroom is growing">
      {signIn.sentTo ? <CodeStep {...signIn} /> : <EmailStep {...signIn} />}
    </Porch>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: fontSize.heading, letterSpacing: 8, textAlign: 'center' },
});
