import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import { RADIUS, SCREEN_MARGIN } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const SLIDE_DISTANCE = 80;

interface NextEpisodeHintProps {
  number: number;
  /** 1 when releasing the swipe opens the episode. */
  swipeRatio: SharedValue<number>;
}

export default function NextEpisodeHint({ number, swipeRatio }: NextEpisodeHintProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => {
    const ratio = clamp(swipeRatio.get(), 0, 1);
    return { opacity: ratio, transform: [{ translateX: (1 - ratio) * SLIDE_DISTANCE }] };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.hint, { backgroundColor: colors.accent }, slideStyle]}
    >
      <AppText variant="bodyStrong" color="onAccent">
        {t('feed.episodeShort', { number })}
      </AppText>
      <Icon name="skip-next" color="onAccent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: '24%',
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    paddingLeft: 18,
    paddingRight: 12,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
