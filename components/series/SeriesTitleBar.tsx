import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import LightStatusBar from '@/components/ui/LightStatusBar';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useShare } from '@/hooks/use-share';
import { useTheme } from '@/hooks/use-theme';
import { navigateBack } from '@/services/navigation';
import type { Series } from '@/types/api';

interface SeriesTitleBarProps {
  /** Undefined shows only the back button. */
  series: Series | undefined;
  isScrolled: boolean;
}

/** Buttons over the cover, which become a solid bar with the title once the screen is scrolled. */
export default function SeriesTitleBar({ series, isScrolled }: SeriesTitleBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { shareSeries } = useShare();
  const isOverImage = series !== undefined && !isScrolled;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View style={[styles.bar, { paddingTop: insets.top }, !isScrolled && styles.transparentBar]}>
      {isOverImage && <LightStatusBar />}
      <Animated.View
        style={[styles.background, { backgroundColor: colors.background }, fadeStyle]}
      />
      <IconButton
        icon="arrow-left"
        label={t('common.actions.back')}
        isOverImage={isOverImage}
        onPress={navigateBack}
      />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <AppText variant="header" numberOfLines={1}>
          {series?.title}
        </AppText>
      </Animated.View>
      {series?.canEdit && (
        <IconButton
          icon="movie-edit"
          label={t('series.openInStudio')}
          isOverImage={isOverImage}
          onPress={() => router.push(`/studio/series/${series.id}`)}
        />
      )}
      {series?.status === 'published' && (
        <IconButton
          icon="share"
          label={t('common.actions.share')}
          isOverImage={isOverImage}
          onPress={() => shareSeries(series)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
  },
  transparentBar: { pointerEvents: 'box-none' },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  title: { flex: 1, minHeight: 52, justifyContent: 'center', pointerEvents: 'none' },
});
