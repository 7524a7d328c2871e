import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Selects a page on command, as iOS does. A test emits the events of a swipe on the `pager` view. */
export default function PagerView({ ref, initialPage, onPageSelected, ...viewProps }) {
  const [selection, setSelection] = useState({ index: initialPage, isAnimated: false });

  function selectPage(index, isAnimated) {
    if (!viewProps.children[index]) return;
    setSelection({ index, isAnimated });
    onPageSelected({ nativeEvent: { position: index } });
  }

  useImperativeHandle(ref, () => ({
    setPage: (index) => selectPage(index, true),
    setPageWithoutAnimation: (index) => selectPage(index, false),
  }));

  return (
    <View
      testID="pager"
      selection={selection}
      onPageSelected={({ nativeEvent }) => selectPage(nativeEvent.position, true)}
      {...viewProps}
    />
  );
}
