import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import type { ThreadItem } from '../../domain/thread';
import { useThread, type ThreadOf } from '../../hooks/useThread';
import { space } from '../../theme';
import { ArrowDownIcon, Column, IconButton, MessageSquareIcon } from '../../ui';
import { ListState } from '../ListState';
import { Bubble } from './Bubble';
import { AssignmentMarker, CallMarker, DayMarker } from './ThreadMarkers';

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};
const EMPTY = { icon: MessageSquareIcon, title: 'No messages yet', hint: 'Write the first one below.' };

function renderItem({ item }: { item: ThreadItem }) {
  if (item.type === 'day') return <DayMarker at={item.at} />;
  if (item.type === 'call') return <CallMarker record={item.record} />;
  if (item.message.kind === 'assignment') return <AssignmentMarker message={item.message} />;
  return <Bubble message={item.message} isLocal={item.isLocal} />;
}

const keyOf = ({ key }: ThreadItem) => key;
const typeOf = (item: ThreadItem) =>
  item.type === 'message' ? `${item.message.direction} ${item.message.kind}` : item.type;

export const Thread = memo(function Thread(props: ThreadOf) {
  const { items, status, loadOlder, retry } = useThread(props);
  const list = useRef<FlashListRef<ThreadItem>>(null);
  const [isScrolledUp, setScrolledUp] = useState(false);
  const toLatest = () => list.current?.scrollToEnd({ animated: false });

  // `onStartReached` also fires while the list is still finding its bottom, and would load page after page.
  function followScroll({ contentSize, contentOffset: { y }, layoutMeasurement: { height } }: NativeScrollEvent) {
    const isReading = contentSize.height - y > 1.5 * height;
    setScrolledUp(isReading);
    if (isReading && y < height) loadOlder();
  }

  // The agent's own message comes into view wherever they had scrolled to.
  const last = items.at(-1);
  const justWritten = last?.type === 'message' && last.isLocal ? last.key : null;
  useEffect(() => {
    if (justWritten) toLatest();
  }, [justWritten]);

  return (
    <Column grow>
      {items.length === 0 || status === 'loading' ? (
        <ListState status={status} retry={retry} empty={EMPTY} />
      ) : (
        <FlashList
          ref={list}
          testID="thread"
          data={items}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          maintainVisibleContentPosition={FROM_THE_BOTTOM}
          onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
          // The keyboard and a growing composer both shrink the list.
          onLayout={() => isScrolledUp || toLatest()}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
      {isScrolledUp && (
        <IconButton
          icon={ArrowDownIcon}
          label="Go to the latest message"
          ink="accent"
          ground="accentTint"
          onPress={toLatest}
          style={styles.toLatest}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: space.sm },
  toLatest: { bottom: space.sm, position: 'absolute', right: space.md },
});
