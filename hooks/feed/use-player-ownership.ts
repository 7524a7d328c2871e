import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { create } from 'zustand';

const usePlayerOwnerStore = create<{ ownerId: string | null }>(() => ({ ownerId: null }));

/**
 * Phones have few hardware decoders, so only the most recently focused feed has players. It keeps
 * them under a screen that is not a feed, and resumes at once.
 */
export function usePlayerOwnership(): boolean {
  const feedId = useId();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) usePlayerOwnerStore.setState({ ownerId: feedId });
  }, [feedId, isFocused]);

  return usePlayerOwnerStore(({ ownerId }) => ownerId === feedId);
}
