import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SeriesGrid from '@/components/catalog/SeriesGrid';
import NoSeries from '@/components/catalog/NoSeries';
import QueryContent from '@/components/ui/QueryContent';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { useScrollThreshold } from '@/hooks/use-scroll-threshold';
import type { Production, Profile, SeriesSummary } from '@/types/api';
import BlockedProfileState from './BlockedProfileState';
import ProfileMenu from './ProfileMenu';
import ProfileOverview from './ProfileOverview';
import ProfileSkeleton from './ProfileSkeleton';

/** The scroll offset at which the name has left the screen. */
const HEADER_TITLE_OFFSET = 130;

interface PublicProfileScreenProps {
  profileQuery: UseQueryResult<Profile | Production>;
  seriesQuery: PagedQuery<SeriesSummary>;
  footer?: ReactElement;
}

/** The screen of a creator or a production. */
export default function PublicProfileScreen({
  profileQuery,
  seriesQuery,
  footer,
}: PublicProfileScreenProps) {
  const { t } = useTranslation();
  const { isScrolled, handleScroll } = useScrollThreshold(HEADER_TITLE_OFFSET);

  function renderProfile(profile: Profile | Production) {
    if (profile.isBlocked) return <BlockedProfileState profile={profile} />;
    return (
      <SeriesGrid
        query={seriesQuery}
        hasBanner={false}
        header={<ProfileOverview profile={profile} />}
        emptyState={<NoSeries message={t('profile.noSeriesMessage', { name: profile.name })} />}
        footer={footer}
        onScroll={handleScroll}
        onRefresh={() => Promise.all([profileQuery.refetch(), seriesQuery.refetch()])}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={isScrolled ? profileQuery.data?.name : undefined}>
        {profileQuery.data && <ProfileMenu profile={profileQuery.data} />}
      </ScreenHeader>
      <QueryContent query={profileQuery} skeleton={<ProfileSkeleton />}>
        {renderProfile}
      </QueryContent>
    </Screen>
  );
}
