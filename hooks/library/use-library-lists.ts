import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import {
  clearHistory,
  type LibraryListName,
  listLibraryItems,
  removeHistoryEntry,
} from '@/services/library-api';
import type { Reaction } from '@/services/reaction-api';
import { changeReaction, getReactionKey } from '@/services/reaction-sync';
import { requestConfirmation } from '@/store/confirmation-store';
import { useReactionStore } from '@/store/reaction-store';
import type { LibraryItem } from '@/types/api';
import { useShallow } from 'zustand/react/shallow';

export type ReactionListName = Exclude<LibraryListName, 'history'>;

export interface RemovableItems {
  query: PagedQuery<LibraryItem>;
  /** Omits an item from the moment of its removal, and includes it again if the request fails. */
  items: LibraryItem[] | undefined;
  removeItem: (item: LibraryItem) => void;
}

const HISTORY_REMOVAL_KEY = ['history', 'remove'];

function useLibraryQuery(listName: LibraryListName) {
  return usePagedQuery({
    queryKey: ['library', listName],
    fetchPage: (cursor) => listLibraryItems(listName, cursor),
  });
}

function getReaction(listName: ReactionListName, item: LibraryItem): Reaction {
  if (item.type === 'episode') return { kind: 'like', targetType: 'episode', targetId: item.id };
  return {
    kind: listName === 'follows' ? 'follow' : 'favorite',
    targetType: item.type === 'series' ? 'series' : item.profile.type,
    targetId: item.id,
  };
}

export function useReactionList(listName: ReactionListName): RemovableItems {
  const query = useLibraryQuery(listName);
  const items = useReactionStore(
    useShallow((values) =>
      query.data?.filter((item) => values[getReactionKey(getReaction(listName, item))] !== false),
    ),
  );

  return {
    query,
    items,
    removeItem: (item) => void changeReaction(getReaction(listName, item), false),
  };
}

/** Includes the time, so that a removed episode is listed again after another watch. */
function getHistoryEntryKey({ id, at }: LibraryItem): string {
  return `${id}:${at}`;
}

export function useHistoryList(): RemovableItems {
  const query = useLibraryQuery('history');
  const removal = useMutation({
    mutationKey: HISTORY_REMOVAL_KEY,
    mutationFn: (item: LibraryItem) => removeHistoryEntry(item.id),
    onMutate: getHistoryEntryKey,
  });
  const removedEntryKeys = useMutationState({
    filters: {
      mutationKey: HISTORY_REMOVAL_KEY,
      predicate: ({ state }) => state.status !== 'error',
    },
    select: ({ state }) => state.context,
  });

  return {
    query,
    items: query.data?.filter((item) => !removedEntryKeys.includes(getHistoryEntryKey(item))),
    removeItem: removal.mutate,
  };
}

/** Returns a function that clears the history after a confirmation. */
export function useClearHistory(): () => void {
  const { t } = useTranslation();
  const mutation = useMutation({ mutationFn: clearHistory });

  return () =>
    requestConfirmation({
      title: t('library.history.clearTitle'),
      message: t('library.history.clearMessage'),
      confirmLabel: t('library.history.clearConfirm'),
      onConfirm: mutation.mutate,
    });
}
