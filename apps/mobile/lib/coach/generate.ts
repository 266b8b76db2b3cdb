import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { GenerateReply, GenerateRequest } from '@veteran-fitness/core/schemas/coach';
import { queryKeys } from '@/lib/api/query-keys';
import { askModel } from './ask-model';

export type Generated = GenerateReply & Pick<GenerateRequest, 'goal_text'>;

/** The last options. They outlive the screen, since a member has few generations a day. */
export function useGenerated(): Generated | undefined {
  return useQuery<Generated>({ queryKey: queryKeys.generated, queryFn: skipToken }).data;
}

export function useGenerate(): UseMutationResult<GenerateReply, Error, GenerateRequest> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (request: GenerateRequest) => askModel<GenerateReply>('/generate', request),
    onSuccess: async (reply, { goal_text }) => {
      // An option may hold an exercise that was published since the catalogue was stored.
      await client.refetchQueries({ queryKey: queryKeys.catalogue });
      client.setQueryData<Generated>(queryKeys.generated, { ...reply, goal_text });
    },
  });
}
