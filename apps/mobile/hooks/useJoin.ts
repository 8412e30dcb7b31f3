import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { joinAccount } from '@/lib/account/actions';
import { readKey } from '@/lib/account/keyLink';

/** The key comes from the address's fragment, or is pasted. Nothing is sent until `join`. */
export function useJoin() {
  const router = useRouter();
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  const linkedKey = readKey(fragment ?? '');
  const [pasted, setPasted] = useState('');
  const [problem, setProblem] = useState<string>();
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: joinAccount, gcTime: 0 });

  return {
    asksForLink: linkedKey === null || pasted !== '' || error !== null,
    pasted,
    paste(text: string) {
      setPasted(text);
      setProblem(undefined);
    },
    problem,
    error,
    isPending,
    join() {
      const key = pasted === '' ? linkedKey : readKey(pasted);
      if (key) return mutate(key, { onSuccess: () => router.dismissTo('/') });
      reset();
      setProblem('Paste the whole link. It ends in /join# and a long code.');
    },
  };
}
