import ProfileRow, { PROFILE_ROW_HEIGHT } from '@/components/catalog/ProfileRow';
import FollowChip from '@/components/reactions/FollowChip';
import PagedList from '@/components/ui/PagedList';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import { useProfileSearch } from '@/hooks/search/use-search-queries';
import type { ProfileSearchType } from '@/services/search-api';
import NoMatches from './NoMatches';

interface ProfileResultsProps {
  type: ProfileSearchType;
  query: string;
}

export default function ProfileResults({ type, query }: ProfileResultsProps) {
  const results = useProfileSearch(type, query);

  return (
    <PagedList
      query={results}
      renderItem={(profile) => (
        <ProfileRow profile={profile} action={<FollowChip profile={profile} />} />
      )}
      skeleton={<RowListSkeleton rowHeight={PROFILE_ROW_HEIGHT} />}
      emptyState={<NoMatches query={query} />}
    />
  );
}
