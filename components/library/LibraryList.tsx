import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';
import IconButton from '@/components/ui/IconButton';
import PagedList from '@/components/ui/PagedList';
import type { RemovableItems } from '@/hooks/library/use-library-lists';
import type { LibraryListName } from '@/services/library-api';
import type { LibraryItem } from '@/types/api';
import LibraryEmptyState from './LibraryEmptyState';
import LibraryRow from './LibraryRow';
import SwipeToRemove from './SwipeToRemove';

interface LibraryListProps extends RemovableItems {
  listName: LibraryListName;
  header?: ReactElement;
}

function getItemName(item: LibraryItem): string {
  if (item.type === 'profile') return item.profile.name;
  return item.type === 'series' ? item.series.title : item.episode.title;
}

export default function LibraryList({ listName, removeItem, ...listProps }: LibraryListProps) {
  const { t } = useTranslation();
  const isFollowList = listName === 'follows';
  const removeLabel = t(isFollowList ? 'library.unfollow' : 'common.actions.remove');

  function renderRemoveButton(item: LibraryItem) {
    const name = getItemName(item);
    return isFollowList ? (
      <Chip
        label={removeLabel}
        aria-label={t('library.unfollowNamed', { name })}
        fill="surfaceRaised"
        onPress={() => removeItem(item)}
      />
    ) : (
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('library.removeNamed', { name })}
        onPress={() => removeItem(item)}
      />
    );
  }

  return (
    <PagedList
      getItemType={(item) => item.type}
      renderItem={(item) => (
        <SwipeToRemove key={item.id} label={removeLabel} onRemove={() => removeItem(item)}>
          <LibraryRow item={item} action={renderRemoveButton(item)} />
        </SwipeToRemove>
      )}
      emptyState={<LibraryEmptyState subject={listName} />}
      {...listProps}
    />
  );
}
