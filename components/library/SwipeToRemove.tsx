import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '@/components/ui/AppText';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const REMOVE_DISTANCE = 120;
const SPRING_OPTIONS = { stiffness: 4000 };

interface SwipeToRemoveProps {
  label: string;
  onRemove: () => void;
  children: ReactNode;
}

/** Calls `onRemove` after a left swipe. In a recycled list cell, give it the item's id as `key`. */
export default function SwipeToRemove({ label, onRemove, children }: SwipeToRemoveProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <Swipeable
      rightThreshold={REMOVE_DISTANCE}
      // Leaves a right swipe to the back gesture.
      dragOffsetFromLeftEdge={width}
      animationOptions={SPRING_OPTIONS}
      onSwipeableOpen={onRemove}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View aria-hidden style={[styles.background, { backgroundColor: colors.danger }]}>
          <AppText variant="bodyStrong" color="background">
            {label}
          </AppText>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  background: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 24 },
});
