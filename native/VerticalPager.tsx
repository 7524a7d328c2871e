import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { VerticalPagerProps } from '@/types/vertical-pager';

export default function VerticalPager({
  ref,
  initialIndex,
  onScroll,
  onPageSelected,
  onScrollStateChange,
  children,
}: VerticalPagerProps) {
  const pagerRef = useRef<PagerView>(null);
  useImperativeHandle(ref, () => ({
    setPage: (index) => pagerRef.current?.setPage(index),
    setPageWithoutAnimation: (index) => pagerRef.current?.setPageWithoutAnimation(index),
  }));

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      orientation="vertical"
      initialPage={initialIndex}
      offscreenPageLimit={1}
      onPageScroll={({ nativeEvent }) => onScroll(nativeEvent.position + nativeEvent.offset)}
      onPageSelected={({ nativeEvent }) => onPageSelected(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) =>
        onScrollStateChange(nativeEvent.pageScrollState)
      }
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
