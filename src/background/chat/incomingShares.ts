import {appendToDraftAtom, pendingSharesAtom} from '@/atoms/chat';
import type {Session, SessionTask} from '@/runtime/Session';
import type {IncomingShare} from '@/services/shareTargets';

/** A share becomes a draft, never a sent message, so the user sees any warning first. */
export const receiveShares: SessionTask = session =>
  session.services.shareTargets.subscribe(share => {
    if (share.threadId && share.content.kind !== 'unsupported') {
      acceptShare(session, share, share.threadId);
      session.openLink(`porchlight://threads/${share.threadId}`);
    } else {
      session.store.set(pendingSharesAtom, shares => [...shares, share]);
      session.openLink('porchlight://share');
    }
  });

export function acceptShare(
  session: Session,
  share: IncomingShare,
  threadId: string,
): void {
  const {content} = share;
  if (content.kind === 'text') {
    session.store.set(appendToDraftAtom, threadId, {body: content.text});
  } else if (content.kind === 'photo') {
    const attachments = [{photo: content.photo}];
    session.store.set(appendToDraftAtom, threadId, {attachments});
  }
  removeShare(session, share);
}

export function discardPendingShares(session: Session): void {
  for (const share of session.store.get(pendingSharesAtom)) {
    removeShare(session, share);
    if (share.content.kind === 'photo') {
      session.services.photos
        .deleteCopy(share.content.photo)
        .catch(console.warn);
    }
  }
}

function removeShare({store, services}: Session, {id}: IncomingShare): void {
  store.set(pendingSharesAtom, shares =>
    shares.filter(share => share.id !== id),
  );
  services.shareTargets.removeShare(id).catch(console.warn);
}
