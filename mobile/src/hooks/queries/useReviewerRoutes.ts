import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/AuthContext';
import { queryKeys } from './queryKeys';

// Other reviewers change these lists, so they reload whenever a screen opens.

/** Returns the reviewer's own public routes, in every status. */
export function useDrafts() {
  return useQuery({ queryKey: queryKeys.drafts, queryFn: useApi().getDrafts, staleTime: 0 });
}

/** Returns the routes on which the reviewer can still decide. */
export function useReviewQueue() {
  return useQuery({ queryKey: queryKeys.reviewQueue, queryFn: useApi().getReviewQueue, staleTime: 0 });
}
