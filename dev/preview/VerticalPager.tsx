import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import type { VerticalPagerProps } from '@/types/vertical-pager';
import { addPagerInputListeners } from './pager-input';
import { PagerScroller } from './pager-scroller';

/** The stand-in for react-native-pager-view. It emits events in the order of the Android pager. */
export default function VerticalPager({ ref, ...props }: VerticalPagerProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const [position, setPosition] = useState(props.initialIndex);
  const [scroller] = useState(() => new PagerScroller(props, setPosition));

  useLayoutEffect(() => scroller.setProps(props));
  useImperativeHandle(ref, () => scroller, [scroller]);
  useEffect(() => {
    const controller = new AbortController();
    if (elementRef.current) addPagerInputListeners(elementRef.current, scroller, controller.signal);
    return () => {
      controller.abort();
      scroller.cancelAnimation();
    };
  }, [scroller]);

  return (
    <div ref={elementRef} className="pager">
      <div style={{ transform: `translateY(${-position * 100}%)` }}>
        {props.children.map((child, index) => (
          <div key={child.key} className="pager-page" inert={index !== Math.round(position)}>
            {child}
          </div>
        ))}
      </div>
    </div>
  );
}
