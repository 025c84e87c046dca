import {validateText} from '@/api/formRules';
import type {
  MessageDraft,
  PlaceAttachment,
  StormAttachment,
  StormFeature,
} from '@/api/generated';
import type {LocalPhoto} from '@/services/photos';

import {formatStormName} from '../storms';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
const MAX_PHOTO_PIXELS = 50_000_000;

export type Attachment =
  {photo: LocalPhoto} | {place: PlaceAttachment} | {storm: StormAttachment};

/** The content of a thread's composer. */
export interface Draft {
  body: string;
  attachments: Attachment[];
}

/** A message in the outbox. */
export interface OutgoingMessage extends MessageDraft {
  localPhoto?: LocalPhoto;
}

export const EMPTY_DRAFT: Draft = {body: '', attachments: []};

/** The summary names neither Home nor a member, since its readers may not see them. */
export function toStormAttachment(storm: StormFeature): Attachment {
  const name = formatStormName(storm);
  return {storm: {id: storm.id, name, summary: storm.advice}};
}

export function isDraftEmpty({body, attachments}: Draft): boolean {
  return body.trim() === '' && attachments.length === 0;
}

/** Returns the server's refusal in advance, so that the draft stays editable. */
export function validateDraft(draft: Draft): string | undefined {
  const hasOversizedPhoto = draft.attachments.some(
    attachment =>
      'photo' in attachment &&
      (attachment.photo.sizeBytes > MAX_PHOTO_BYTES ||
        attachment.photo.width * attachment.photo.height > MAX_PHOTO_PIXELS),
  );
  return hasOversizedPhoto
    ? 'That photo is too large. Photos can be up to 15 MB and 50 megapixels.'
    : validateText('MessageBody', draft.body.trim());
}

/** Each attachment is a message of its own. The text is the caption of the last one. */
export function splitDraft(
  draft: Draft,
): Omit<OutgoingMessage, 'id' | 'threadId'>[] {
  const text = draft.body.trim();
  if (draft.attachments.length === 0) {
    return [{kind: 'text', body: text}];
  }
  return draft.attachments.map((attachment, index) => {
    const body = index === draft.attachments.length - 1 ? text : '';
    if ('photo' in attachment) {
      return {kind: 'photo', body, localPhoto: attachment.photo};
    }
    const kind = 'place' in attachment ? 'place' : 'storm';
    return {kind, body, payload: attachment};
  });
}
