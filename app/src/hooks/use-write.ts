import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

export type Write<Reply, Input> = UseMutationResult<Reply, Error, Input> & {
  run: (input: Input, next?: () => void) => void;
};

/** A mutation whose `run` ignores a second tap while the first is under way. */
export function useWrite<Reply, Input = void>(
  send: (input: Input) => Promise<Reply>,
  options: Pick<UseMutationOptions<Reply, Error, Input>, 'onSuccess' | 'onError'> = {},
): Write<Reply, Input> {
  const isRunning = useRef(false);
  const mutation = useMutation({
    ...options,
    mutationFn: (input: Input) => send(input),
    onSettled: () => {
      isRunning.current = false;
    },
  });
  const run = (input: Input, next?: () => void): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(input, { onSuccess: () => next?.() });
  };
  return { ...mutation, run };
}
