import { useReactionStore } from '@/store/reaction-store';
import { queryClient } from './query-client';
import { addReaction, removeReaction, type Reaction } from './reaction-api';
import { showErrorToast } from './toast';

const savingKeys = new Set<string>();

export function getReactionKey({ kind, targetId }: Pick<Reaction, 'kind' | 'targetId'>): string {
  return `${kind}:${targetId}`;
}

/**
 * Shows `isActive`, which is the opposite of the value shown so far, and saves it. One request per
 * reaction runs at a time, and requests continue until the server has the last value.
 */
export async function changeReaction(reaction: Reaction, isActive: boolean): Promise<void> {
  const key = getReactionKey(reaction);
  useReactionStore.setState({ [key]: isActive });
  if (savingKeys.has(key)) return;

  let savedValue = !isActive;
  // A sign-out removes the key, which makes this false.
  const hasUnsavedChange = () => useReactionStore.getState()[key] === !savedValue;
  savingKeys.add(key);
  try {
    while (hasUnsavedChange()) {
      await (savedValue ? removeReaction(reaction) : addReaction(reaction));
      savedValue = !savedValue;
    }
    void queryClient.invalidateQueries();
  } catch (error) {
    if (hasUnsavedChange()) useReactionStore.setState({ [key]: savedValue });
    showErrorToast(error);
  } finally {
    savingKeys.delete(key);
  }
}
