import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useLogoutIfAccessDenied, useNotify } from 'react-admin';

/** Runs a change and refreshes the screen. `perform` resolves to the words that confirm it, if it needs any. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<string | void>,
): UseMutationResult<string | void, Error, Input> {
  const notify = useNotify();
  const queryClient = useQueryClient();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  return useMutation({
    mutationFn: perform,
    onSuccess: (message) => void (message && notify(message)),
    async onError(error) {
      if (!(await logoutIfAccessDenied(error)))
        notify(error.message, { type: 'error', autoHideDuration: 12_000 });
    },
    // After a refusal too, since it often means that someone else got there first.
    onSettled: () => queryClient.invalidateQueries(),
  });
}
