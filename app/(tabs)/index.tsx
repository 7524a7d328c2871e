import { useTranslation } from 'react-i18next';
import FeedScreenFrame from '@/components/feed/FeedScreenFrame';
import HomeFeedHeader from '@/components/feed/HomeFeedHeader';
import HomeFeedPager from '@/components/feed/HomeFeedPager';
import SignInGate from '@/components/ui/SignInGate';
import { useFeedTabs } from '@/hooks/feed/use-feed-tabs';

export default function FeedScreen() {
  const { t } = useTranslation();
  const { selectedTab, selectTab, forYouFeed, followingFeed } = useFeedTabs();

  return (
    <FeedScreenFrame>
      <HomeFeedHeader selectedTab={selectedTab} onSelectTab={selectTab} />
      <HomeFeedPager
        key={forYouFeed.pagerKey}
        feed={forYouFeed}
        isHidden={selectedTab !== 'foryou'}
      />
      {selectedTab === 'following' && (
        <SignInGate
          icon="account-heart"
          title={t('feed.following.signedOutTitle')}
          message={t('feed.following.signedOutMessage')}
        >
          <HomeFeedPager key={followingFeed.pagerKey} feed={followingFeed} />
        </SignInGate>
      )}
    </FeedScreenFrame>
  );
}
