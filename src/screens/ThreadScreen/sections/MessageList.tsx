import {FlashList, type FlashListRef} from '@shopify/flash-list';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';

import type {ThreadSummary} from '@/api/generated';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import QueryView from '@/components/QueryView';
import StaleDataBanner from '@/components/StaleDataBanner';
import type {MessageRow} from '@/domain/chat/messageRows';

import MessageItem from '../components/MessageItem';
import MessageSheet from '../components/MessageSheet';
import {useMarkRead} from '../hooks/useMarkRead';
import {useMessageRows} from '../hooks/useMessageRows';
import {useMutedNotifications} from '../hooks/useMutedNotifications';

const FOLLOW_LATEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
};

interface Props {
  thread: ThreadSummary;
  focusSequence: number | undefined;
  onShowLatest(): void;
}

export default function MessageList({
  thread,
  focusSequence,
  onShowLatest,
}: Props) {
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const {query, rows, isLoadingOlder, loadOlder} = useMessageRows({
    threadId: thread.id,
    focusSequence,
  });
  const selectedRow = rows.find(row => row.id === selectedId);
  const focusIndex =
    query.data?.messages.findIndex(
      ({sequence}) => sequence === focusSequence,
    ) ?? -1;
  const lastSendingId = rows.filter(row => row.state === 'sending').at(-1)?.id;

  useMarkRead(thread.id, query.data);
  useMutedNotifications(thread.id);
  useEffect(() => {
    if (lastSendingId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastSendingId]);

  if (rows.length === 0) {
    return (
      <View className="flex-1 px-5">
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={MessageCircleIcon}
              title="No messages yet"
              message="Say hello, or tap + to share a photo or a place."
            />
          )}
        </QueryView>
      </View>
    );
  }
  return (
    <View className="flex-1">
      <View className="px-5">
        <StaleDataBanner query={query} />
        {query.isLoadingError && (
          <Banner
            tone="moderate"
            icon={CloudOffIcon}
            message="Can't load earlier messages."
            action={{label: 'Retry', onPress: query.refetch}}
          />
        )}
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => row.kind}
        keyboardShouldPersistTaps="handled"
        onStartReached={loadOlder}
        initialScrollIndex={focusIndex >= 0 ? focusIndex : undefined}
        maintainVisibleContentPosition={
          focusIndex >= 0 ? undefined : FOLLOW_LATEST
        }
        ListHeaderComponent={
          query.data?.hasOlder ? (
            <Button
              label="Show earlier messages"
              variant="plain"
              isCompact
              isLoading={isLoadingOlder}
              onPress={loadOlder}
            />
          ) : null
        }
        renderItem={({item, index}) => (
          <MessageItem
            row={item}
            showsSender={thread.kind === 'circle'}
            isHighlighted={index === focusIndex}
            onSelect={() => setSelectedId(item.id)}
          />
        )}
      />
      {focusSequence !== undefined && (
        <View className="absolute bottom-2 right-4">
          <IconButton
            icon={ArrowDownIcon}
            label="Show latest messages"
            variant="floating"
            onPress={onShowLatest}
          />
        </View>
      )}
      {selectedRow && (
        <MessageSheet row={selectedRow} onClose={() => setSelectedId(null)} />
      )}
    </View>
  );
}
