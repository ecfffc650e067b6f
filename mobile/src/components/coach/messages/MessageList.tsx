import type { CoachMessage } from '@plotling/core/contracts/coach';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { QuestionDraft } from '../../../api/coach';
import { spacing } from '../../../theme/spacing';
import { SCREEN_CONTENT_STYLE } from '../../layout/Screen';
import { Button } from '../../ui/Button';
import type { AnswerHandlers } from './AnswerBubble';
import { MessageRow } from './MessageRow';
import { PendingExchange } from './PendingExchange';

interface MessageListProps extends AnswerHandlers {
  query: UseInfiniteQueryResult<CoachMessage[]>;
  pendingQuestion: QuestionDraft | null;
}

/** The list is inverted: offset 0 is the end of the newest message, and the footer is at the top. */
export function MessageList({ query, pendingQuestion, ...handlers }: MessageListProps): ReactElement {
  const { t } = useTranslation('coach');
  const { data: messages = [], hasNextPage, isFetching, isFetchingNextPage, isError, fetchNextPage } = query;
  const listRef = useRef<FlatList<CoachMessage>>(null);
  const [listHeight, setListHeight] = useState(Infinity);
  const [newestHeight, setNewestHeight] = useState(0);
  const isWaiting = pendingQuestion !== null && !messages.some(({ id }) => id === pendingQuestion.id);

  // An answer that is taller than the list is shown from its verdict.
  useEffect(() => {
    const offset = isWaiting ? 0 : Math.max(newestHeight + spacing.sm - listHeight, 0);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [isWaiting, listHeight, newestHeight]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View onLayout={({ nativeEvent }) => index === 0 && setNewestHeight(nativeEvent.layout.height)}>
          <MessageRow message={item} previousMessage={messages[index + 1]} {...handlers} />
        </View>
      )}
      ListHeaderComponent={isWaiting ? <PendingExchange question={pendingQuestion} /> : null}
      ListFooterComponent={
        hasNextPage ? (
          <Button
            label={t('loadEarlier')}
            variant="text"
            isCompact
            isLoading={isFetchingNextPage}
            onPress={fetchNextPage}
          />
        ) : null
      }
      onEndReached={hasNextPage && !isFetching && !isError ? () => void fetchNextPage() : undefined}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'flex-end', paddingBottom: spacing.xs } });
