import { create } from 'zustand';

/**
 * The likes, favorites and follows that were changed since launch, by reaction key. A value here
 * overrides the one in a server response, so every screen agrees without a refetch.
 */
export const useReactionStore = create<Record<string, boolean>>(() => ({}));
