import type { PageQuery } from '@plotling/core/contracts/primitives';
import type { Ticket, TicketInput } from '@plotling/core/contracts/tickets';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRuntime } from '../hooks/useRuntime';
import { PERSISTED } from './queryClient';

const TICKET_LIST_QUERY_KEY = ['tickets', 'list'];
const PAGE_SIZE = 20;

/** A reply can arrive while a support screen is open. */
const REFETCH_OPTIONS = { staleTime: 0, refetchInterval: 30_000 };

export function useTicketsQuery(): UseInfiniteQueryResult<Ticket[]> {
  const { apiClient } = useRuntime();
  return useInfiniteQuery({
    ...REFETCH_OPTIONS,
    queryKey: TICKET_LIST_QUERY_KEY,
    queryFn: async ({ pageParam, signal }) =>
      (await apiClient.get<Ticket[]>('/tickets', { params: pageParam, signal })).data,
    initialPageParam: { limit: PAGE_SIZE } as PageQuery,
    getNextPageParam(tickets) {
      const lastTicket = tickets[PAGE_SIZE - 1];
      return lastTicket && { limit: PAGE_SIZE, before: lastTicket.at, beforeId: lastTicket.id };
    },
    select: ({ pages }) => pages.flat(),
    meta: PERSISTED,
  });
}

export function useTicketQuery(ticketId: string): UseQueryResult<Ticket> {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  return useQuery({
    ...REFETCH_OPTIONS,
    queryKey: ['tickets', ticketId],
    queryFn: async ({ signal }) => (await apiClient.get<Ticket>(`/tickets/${ticketId}`, { signal })).data,
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<Ticket[]>>(TICKET_LIST_QUERY_KEY)
        ?.pages.flat()
        .find(({ id }) => id === ticketId),
    meta: PERSISTED,
  });
}

/** `onSent` also runs when the user has left the screen during the request. */
export function useSendTicketMutation(onSent: () => void): UseMutationResult<unknown, Error, TicketInput> {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => apiClient.post('/tickets', input),
    onSuccess() {
      onSent();
      void queryClient.invalidateQueries({ queryKey: TICKET_LIST_QUERY_KEY });
    },
  });
}
