import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_THRESHOLD = 48;

interface FollowLatest<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  isFollowing: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleSizeChange: () => void;
  scrollToLatest: () => void;
}

/** Keeps the end of a growing list in view until the user scrolls up. */
export function useFollowLatest<Item>(): FollowLatest<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousOffset = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= END_THRESHOLD) setIsFollowing(true);
    else if (contentOffset.y < previousOffset.current) setIsFollowing(false);
    previousOffset.current = contentOffset.y;
  }

  function handleSizeChange(): void {
    if (isFollowing) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function scrollToLatest(): void {
    setIsFollowing(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return { listRef, isFollowing, handleScroll, handleSizeChange, scrollToLatest };
}
