import type {
  Message,
  ReadProgress,
  ThreadPage,
  ThreadParticipant,
} from '@/api/generated';

/** A run of a thread's messages without gaps. */
export interface ThreadHistory {
  /** Oldest first. */
  messages: Message[];
  heldMessages: Message[];
  participants: ThreadParticipant[];
  hasOlder: boolean;
  /** The `since` of the next resync. Frames can be lost, so only a response advances it. */
  syncedSequence: number;
}

export function createHistory(page: ThreadPage): ThreadHistory {
  return {
    messages: page.messages,
    heldMessages: page.heldMessages,
    participants: page.participants,
    hasOlder: page.hasMore,
    syncedSequence: page.lastSequence,
  };
}

/** Applies a complete `since` page. The messages of a deleted account go with their participant. */
export function applyChanges(
  history: ThreadHistory,
  page: ThreadPage,
): ThreadHistory {
  const userIds = new Set(page.participants.map(({userId}) => userId));
  const isNewerThanPage = (held: Message) => held.revision > page.lastSequence;
  return mergeMessages(
    {
      ...createHistory(page),
      hasOlder: history.hasOlder,
      messages: history.messages.filter(({senderId}) => userIds.has(senderId)),
    },
    [...page.messages, ...history.heldMessages.filter(isNewerThanPage)],
  );
}

export function prependPage(
  history: ThreadHistory,
  page: ThreadPage,
): ThreadHistory {
  return {
    ...mergeMessages({...history, hasOlder: false}, page.messages),
    hasOlder: page.hasMore,
  };
}

/** Keeps the highest revision of each message, whatever the order of arrival. */
export function mergeMessages(
  history: ThreadHistory,
  changes: Message[],
): ThreadHistory {
  const versions = [...history.messages, ...history.heldMessages, ...changes];
  versions.sort((a, b) => a.revision - b.revision);
  const latestVersions = [
    ...new Map(versions.map(message => [message.id, message])).values(),
  ];
  // The deletion of a message that is not loaded would otherwise leave a gap.
  const minSequence = history.hasOlder
    ? (history.messages[0]?.sequence ?? 1)
    : 1;
  return {
    ...history,
    messages: latestVersions
      .filter(message => message.sequence >= minSequence)
      .sort((a, b) => a.sequence - b.sequence),
    heldMessages: latestVersions.filter(
      message => message.sequence === 0 && !message.isDeleted,
    ),
  };
}

export function applyReadProgress(
  history: ThreadHistory,
  {userId, sequence}: ReadProgress,
): ThreadHistory {
  return {
    ...history,
    participants: history.participants.map(participant =>
      participant.userId === userId && participant.readSequence < sequence
        ? {...participant, readSequence: sequence}
        : participant,
    ),
  };
}

export function trimHistory(
  history: ThreadHistory,
  maxLength: number,
): ThreadHistory {
  return history.messages.length > maxLength
    ? {...history, messages: history.messages.slice(-maxLength), hasOlder: true}
    : history;
}
