import type { CoachExchange, CoachMessage, CoachUsage } from '@plotling/core/contracts/coach';
import { TIER_LIMITS } from '@plotling/core/tiers/tiers';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRuntime } from '../hooks/useRuntime';
import { useToday } from '../hooks/useToday';
import type { HistoryCursor } from '../store/applyWriteToHistory';
import { PERSISTED } from './queryClient';
import { useSnapshot } from './snapshot';
import { SNAPSHOT_QUERY_KEY } from './snapshotQuery';
import { uploadPhoto } from './uploadPhoto';

const MESSAGES_QUERY_KEY = ['coach', 'messages'];
const USAGE_QUERY_KEY = ['coach', 'usage'];
const PAGE_SIZE = 20;
const FIRST_PAGE_CURSOR: HistoryCursor = {};

type MessagePages = InfiniteData<CoachMessage[], HistoryCursor>;

/** The server answers and counts each `id` once, so a retry keeps it. */
export interface QuestionDraft {
  id: string;
  text: string;
  photoId: string | null;
}

function flattenPages({ pages }: MessagePages): CoachMessage[] {
  return pages.flat();
}

/** A refetch may already have loaded the exchange. */
function prependExchange(data: MessagePages | undefined, { question, reply }: CoachExchange): MessagePages {
  if (data && flattenPages(data).some(({ id }) => id === reply.id)) return data;
  const [firstPage = [], ...otherPages] = data?.pages ?? [];
  return {
    pages: [[reply, question, ...firstPage], ...otherPages],
    pageParams: data?.pageParams ?? [FIRST_PAGE_CURSOR],
  };
}

/** The loaded messages are newest first. */
export function useCoachMessagesQuery(): UseInfiniteQueryResult<CoachMessage[]> {
  const { apiClient } = useRuntime();
  return useInfiniteQuery({
    queryKey: MESSAGES_QUERY_KEY,
    queryFn: async ({ pageParam, signal }) =>
      (
        await apiClient.get<CoachMessage[]>('/coach/messages', {
          params: { limit: PAGE_SIZE, ...pageParam },
          signal,
        })
      ).data,
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam(messages): HistoryCursor | null {
      const lastMessage = messages.at(-1);
      return lastMessage && messages.length >= PAGE_SIZE
        ? { before: lastMessage.at, beforeId: lastMessage.id }
        : null;
    },
    select: flattenPages,
    meta: PERSISTED,
  });
}

/** Returns Infinity on a tier without a limit, and null while the count is unknown. */
export function useRemainingQuestionCount(): number | null {
  const { apiClient } = useRuntime();
  const today = useToday();
  const limit = useSnapshot(({ user }) => TIER_LIMITS.dailyQuestions[user.tier]);
  const { data: usage } = useQuery({
    queryKey: [...USAGE_QUERY_KEY, today],
    queryFn: async ({ signal }) => (await apiClient.get<CoachUsage>('/coach/usage', { signal })).data,
  });
  if (limit === Infinity) return limit;
  return usage ? Math.max(limit - usage.usedQuestionCount, 0) : null;
}

export function useAskCoachMutation(): UseMutationResult<CoachExchange, Error, QuestionDraft> {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const usageQueryKey = [...USAGE_QUERY_KEY, useToday()];
  return useMutation({
    async mutationFn({ id, text, photoId }) {
      const photoKey = photoId && (await uploadPhoto(runtime, photoId));
      return (await runtime.apiClient.post<CoachExchange>('/ai/coach', { id, text, photoKey })).data;
    },
    async onSuccess(exchange) {
      const { question, reply, ...usage } = exchange;
      await queryClient.cancelQueries({ queryKey: MESSAGES_QUERY_KEY });
      const pages = queryClient.getQueryData<MessagePages>(MESSAGES_QUERY_KEY);
      queryClient.setQueryData(MESSAGES_QUERY_KEY, prependExchange(pages, exchange));
      queryClient.setQueryData(usageQueryKey, usage);
      if (!pages) void queryClient.invalidateQueries({ queryKey: MESSAGES_QUERY_KEY });
      // A question can earn a badge.
      void queryClient.invalidateQueries({ queryKey: SNAPSHOT_QUERY_KEY });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: usageQueryKey }),
  });
}
