import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo, useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMPTY, filter } from 'rxjs';
import type { Message } from '../../../core/chats/Message';
import type { Run } from '../../../core/runs/Run';
import { IconButton } from '../../../ui/IconButton';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { RunCard } from '../../runs/RunCard';
import { useObservable } from '../../services/useObservable';
import { useServices } from '../../services/useServices';
import { AssistantReply, WaitingIndicator } from './AssistantReply';
import { buildTranscriptItems, type TranscriptItem } from './buildTranscriptItems';
import { ReplyActions } from './ReplyActions';
import { ToolResultCard } from './ToolResultCard';
import { useFollowLatest } from './useFollowLatest';
import { UserMessage } from './UserMessage';

/** Takes the item's fields as props, so that `memo` skips rows that a chunk did not change. */
const TranscriptRow = memo(function TranscriptRow(item: TranscriptItem): ReactElement {
  switch (item.kind) {
    case 'user':
      return <UserMessage message={item.message} />;
    case 'reply':
      return (
        <AssistantReply
          text={item.text}
          reasoning={item.reasoning}
          isStreaming={item.isStreaming}
        />
      );
    case 'run':
      return (
        <View style={styles.card}>
          <RunCard run={item.run} />
        </View>
      );
    case 'card':
      return (
        <View style={styles.card}>
          <ToolResultCard card={item.card} />
        </View>
      );
    case 'actions':
      return <ReplyActions message={item.message} run={item.run} isLatest={item.isLatest} />;
    case 'waiting':
      return <WaitingIndicator />;
  }
});

function renderItem({ item }: { item: TranscriptItem }): ReactElement {
  // The key resets a recycled row's state, such as an expanded timeline.
  return <TranscriptRow key={item.id} {...item} />;
}

interface TranscriptProps {
  messages: readonly Message[];
  runs: readonly Run[];
  onStartReached: () => void;
}

export function Transcript({ messages, runs, onStartReached }: TranscriptProps): ReactElement {
  const { colors } = useTheme();
  const runService = useServices().runs;
  const latestRunId = runs.at(-1)?.id;
  // The last chunk is kept, so that the reply stays visible until its stored message arrives.
  const streamingReply = useObservable(
    () =>
      latestRunId ? runService.observeStreamingReply(latestRunId).pipe(filter(Boolean)) : EMPTY,
    [runService, latestRunId],
  );
  const items = buildTranscriptItems(messages, runs, streamingReply ?? null);
  const { listRef, isFollowing, handleScroll, handleSizeChange, scrollToLatest } =
    useFollowLatest<TranscriptItem>();

  const onRunStarted = useEffectEvent(scrollToLatest);
  useEffect(() => onRunStarted(), [latestRunId]);

  return (
    <View style={styles.container} onLayout={handleSizeChange}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        onScroll={handleScroll}
        onContentSizeChange={handleSizeChange}
        onStartReached={isFollowing ? undefined : onStartReached}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <View style={[styles.latestButton, { borderColor: colors.border }]}>
          <IconButton icon={ArrowDown} label="Go to latest message" onPress={scrollToLatest} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { paddingVertical: SPACING.xs },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  latestButton: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
