import type {IncomingShare, SharedContent} from '@/services/shareTargets';

import type {InboxEntry} from '../inbox/Inbox';

/** Written by ShareImport.kt and ShareEntry.swift. */
interface ShareEntry {
  threadId?: string;
  text?: string;
  photo?: {fileName: string; sizeBytes: number; width: number; height: number};
}

/** Takes a file out of the inbox and returns its new URI. */
type PhotoImporter = (fileName: string) => Promise<string>;

export async function toIncomingShare(
  {name, content}: InboxEntry,
  importPhoto: PhotoImporter,
): Promise<IncomingShare> {
  const entry: ShareEntry = JSON.parse(content);
  return {
    id: name,
    threadId: entry.threadId ?? null,
    content: await toSharedContent(entry, importPhoto),
  };
}

async function toSharedContent(
  {text, photo}: ShareEntry,
  importPhoto: PhotoImporter,
): Promise<SharedContent> {
  if (photo) {
    const {fileName, ...size} = photo;
    const uri = await importPhoto(fileName);
    return {kind: 'photo', photo: {uri, mimeType: 'image/jpeg', ...size}};
  }
  return text?.trim()
    ? {kind: 'text', text: text.trim()}
    : {kind: 'unsupported'};
}
