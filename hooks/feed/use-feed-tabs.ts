import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { FeedTab } from '@/types/feed';
import { useHomeFeed } from './use-home-feed';

/** For you keeps its position across tab switches. Following loads again, to show what is new. */
export function useFeedTabs() {
  const navigation = useNavigation<BottomTabNavigationProp<Record<string, undefined>>>();
  const isSignedIn = useCurrentUser() !== null;
  const [selectedTab, setSelectedTab] = useState<FeedTab>('foryou');
  const forYouFeed = useHomeFeed('foryou', selectedTab === 'foryou');
  const followingFeed = useHomeFeed('following', selectedTab === 'following' && isSignedIn);

  function refreshSelectedFeed(): void {
    if (selectedTab === 'foryou') forYouFeed.refreshItems();
    else if (isSignedIn) followingFeed.refreshItems();
  }

  function selectTab(tab: FeedTab): void {
    if (tab === selectedTab) return refreshSelectedFeed();
    followingFeed.discardItems();
    setSelectedTab(tab);
  }

  const handleTabBarPress = useEffectEvent(() => {
    if (navigation.isFocused()) refreshSelectedFeed();
    else followingFeed.discardItems();
  });
  // The empty state leads to Search, where the viewer follows somebody.
  const handleFocus = useEffectEvent(() => {
    if (followingFeed.query.data?.length === 0) followingFeed.discardItems();
  });
  useEffect(() => navigation.addListener('tabPress', () => handleTabBarPress()), [navigation]);
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return { selectedTab, selectTab, forYouFeed, followingFeed };
}
