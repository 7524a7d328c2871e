import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** A query that runs only while its screen is focused, and refetches stale data when focus returns. */
export function useScreenQuery<Data>({
  enabled = true,
  ...options
}: UseQueryOptions<Data> & { enabled?: boolean }) {
  const isFocused = useIsFocused();
  return useQuery({ ...options, enabled: enabled && isFocused });
}
