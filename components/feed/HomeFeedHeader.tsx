import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Touchable from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { FeedTab } from '@/types/feed';
import FeedHeaderBar from './FeedHeaderBar';
import MuteButton from './MuteButton';
import NotificationBell from './NotificationBell';

const FEED_TABS: FeedTab[] = ['following', 'foryou'];

interface HomeFeedHeaderProps {
  selectedTab: FeedTab;
  onSelectTab: (tab: FeedTab) => void;
}

export default function HomeFeedHeader({ selectedTab, onSelectTab }: HomeFeedHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <FeedHeaderBar>
      <MuteButton />
      <View role="tablist" style={styles.tabs}>
        {FEED_TABS.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => onSelectTab(tab)}
            style={styles.tab}
          >
            <AppText
              variant="section"
              maxFontSizeMultiplier={1.2}
              style={[styles.label, tab !== selectedTab && styles.unselectedLabel]}
            >
              {t(`feed.tabs.${tab}`)}
            </AppText>
            {tab === selectedTab && (
              <View style={[styles.indicator, { backgroundColor: colors.textPrimary }]} />
            )}
          </Touchable>
        ))}
      </View>
      <NotificationBell />
    </FeedHeaderBar>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: RADIUS.button,
  },
  label: { fontSize: 17 },
  unselectedLabel: { opacity: 0.75 },
  indicator: { position: 'absolute', bottom: 3, width: 24, height: 3, borderRadius: RADIUS.pill },
});
