import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { requireSignIn } from '@/services/navigation';
import type { Reaction } from '@/services/reaction-api';
import { changeReaction, getReactionKey } from '@/services/reaction-sync';
import { useReactionStore } from '@/store/reaction-store';
import type { ProfileType } from '@/types/api';

export interface ReactionControl {
  isActive: boolean;
  count: number;
  /** Signed out, this opens the sign-in screen and saves nothing. */
  toggle: () => void;
}

function useReaction(
  reaction: Reaction,
  loadedIsActive: boolean,
  loadedCount = 0,
): ReactionControl {
  const isActive = useReactionStore((values) => values[getReactionKey(reaction)]) ?? loadedIsActive;
  return {
    isActive,
    count: Math.max(0, loadedCount + Number(isActive) - Number(loadedIsActive)),
    toggle: () =>
      requireSignIn(() => {
        if (!isActive) void impactAsync(ImpactFeedbackStyle.Light);
        void changeReaction(reaction, !isActive);
      }),
  };
}

export function useLike(
  targetType: 'episode' | ProfileType,
  { id, isLiked, likeCount }: { id: string; isLiked: boolean; likeCount: number },
): ReactionControl {
  return useReaction({ kind: 'like', targetType, targetId: id }, isLiked, likeCount);
}

export function useFavorite(
  targetType: 'series' | ProfileType,
  { id, isFavorited, favoriteCount }: { id: string; isFavorited: boolean; favoriteCount?: number },
): ReactionControl {
  return useReaction({ kind: 'favorite', targetType, targetId: id }, isFavorited, favoriteCount);
}

export function useFollow(
  targetType: 'series' | ProfileType,
  { id, isFollowed, followerCount }: { id: string; isFollowed: boolean; followerCount?: number },
): ReactionControl {
  return useReaction({ kind: 'follow', targetType, targetId: id }, isFollowed, followerCount);
}
