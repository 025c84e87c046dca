import {useAtom} from 'jotai';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import PlusIcon from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {ScrollView, TextInput, View} from 'react-native';

import type {ThreadSummary} from '@/api/generated';
import {draftsAtom} from '@/atoms/chat';
import {enqueueDraft} from '@/background/chat/messageQueue';
import Banner from '@/components/Banner';
import IconButton from '@/components/IconButton';
import {MAX_FONT_SCALE} from '@/components/Text';
import {
  type Attachment,
  type Draft,
  EMPTY_DRAFT,
  isDraftEmpty,
  validateDraft,
} from '@/domain/chat/draft';
import {useColors} from '@/hooks/useColors';
import {useSession} from '@/runtime/SessionProvider';

import AttachmentSheet from '../components/AttachmentSheet';
import DraftAttachments from '../components/DraftAttachments';
import WarningBanners from '../components/WarningBanners';
import {useRecipientWarnings} from '../hooks/useRecipientWarnings';

interface Props {
  thread: ThreadSummary;
  onSend(): void;
}

export default function Composer({thread, onSend}: Props) {
  const session = useSession();
  const colors = useColors();
  const warnings = useRecipientWarnings(thread);
  const [drafts, setDrafts] = useAtom(draftsAtom);
  const [isAttaching, setIsAttaching] = useState(false);
  const draft = drafts[thread.id] ?? EMPTY_DRAFT;
  const refusal = validateDraft(draft);
  const canSend = !isDraftEmpty(draft) && !refusal;

  function updateDraft(change: Partial<Draft>) {
    setDrafts({...drafts, [thread.id]: {...draft, ...change}});
  }

  function removeAttachment(removed: Attachment) {
    const attachments = draft.attachments.filter(other => other !== removed);
    updateDraft({attachments});
    if ('photo' in removed) {
      session.services.photos.deleteCopy(removed.photo).catch(console.warn);
    }
  }

  function sendDraft({holdWhileDriving = false} = {}) {
    enqueueDraft(session, thread, draft, holdWhileDriving);
    updateDraft(EMPTY_DRAFT);
    onSend();
  }

  return (
    <>
      {/* It shrinks, so that the field stays above the keyboard. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className="-mt-2 grow-0"
        contentContainerClassName="gap-2">
        <WarningBanners
          warnings={warnings}
          onHold={
            canSend ? () => sendDraft({holdWhileDriving: true}) : undefined
          }
        />
        {refusal ? (
          <Banner tone="danger" icon={CircleAlertIcon} message={refusal} />
        ) : null}
        <DraftAttachments
          attachments={draft.attachments}
          onRemove={removeAttachment}
        />
      </ScrollView>
      <View className="-ml-2.5 -mr-0.5 flex-row items-end gap-1.5">
        <IconButton
          icon={PlusIcon}
          label="Attach"
          color="muted"
          onPress={() => setIsAttaching(true)}
        />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft.body}
          onChangeText={body => updateDraft({body})}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-3xl bg-fill px-4 py-3 font-normal text-[16px] text-text"
        />
        <IconButton
          icon={ArrowUpIcon}
          label="Send"
          variant="filled"
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      {isAttaching && (
        <AttachmentSheet
          threadId={thread.id}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </>
  );
}
