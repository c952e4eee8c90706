import { useMutation } from '@tanstack/react-query';
import { SIGN_IN } from '@transom/domain/limits';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { toast } from '@/utils/toast';

const LOOKS_LIKE_EMAIL = /^\S+@\S+\.\S+$/;
const NOT_AN_EMAIL = 'Enter your email address, like name@school.org.';

export function useSignIn() {
  const { session } = useServices();
  const [sentTo, setSentTo] = useState(session.awaitedAddress);
  const [email, setEmail] = useState(sentTo ?? '');
  const [code, setCode] = useState('');
  const {
    mutate: attempt,
    variables: lastStep,
    isPending,
    error,
    reset,
  } = useMutation({ mutationFn: (step) => step() });

  const sendCode = () =>
    attempt(async () => {
      const address = email.trim();
      if (!LOOKS_LIKE_EMAIL.test(address)) throw new Error(NOT_AN_EMAIL);
      await session.requestCode(address);
      if (sentTo) toast.done('A new code is on its way.');
      setSentTo(address);
      setCode('');
    });

  const verify = (digits) =>
    attempt(async () => {
      if (digits.length < SIGN_IN.codeDigits) throw new Error('Enter all six digits.');
      await session.verifyCode(sentTo, digits);
    });

  return {
    email,
    sentTo,
    code,
    busy: isPending,
    problem: error?.fields?.email ? NOT_AN_EMAIL : error?.message,
    // No answer came, so the same step is worth another try.
    retry: error?.status === 0 ? () => attempt(lastStep) : null,
    sendCode,
    verify: () => verify(code),
    typeEmail(text) {
      reset();
      setEmail(text);
    },
    typeCode(text) {
      const digits = text.replace(/\D/g, '').slice(0, SIGN_IN.codeDigits);
      setCode(digits);
      if (digits.length < SIGN_IN.codeDigits) reset();
      else if (digits !== code) verify(digits);
    },
    changeEmail() {
      reset();
      setSentTo(null);
      session.stopAwaiting();
    },
  };
}
