import DownloadIcon from 'lucide-react-native/icons/download';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import ShareIcon from 'lucide-react-native/icons/share-2';
import TrashIcon from 'lucide-react-native/icons/trash';

import Button from '@/components/Button';
import {findLinks} from '@/domain/chat/findLinks';
import type {MessageRow} from '@/domain/chat/messageRows';
import {formatDayAndTime} from '@/domain/formatTime';
import {useSavePhoto} from '@/hooks/useSavePhoto';
import Sheet from '@/modals/Sheet';
import {useServices} from '@/services/ServicesProvider';
import {showErrorToast} from '@/utils/toast';

import {useMessageActions} from '../hooks/useMessageActions';
import ReceiptList from './ReceiptList';

interface Props {
  row: MessageRow;
  onClose(): void;
}

export default function MessageSheet({row, onClose}: Props) {
  const {linking, share} = useServices();
  const savePhoto = useSavePhoto(row.id);
  const {canDelete, deleteMessage, sendNow} = useMessageActions(row);
  const closeThen = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={formatDayAndTime(row.sentAt)} onClose={onClose}>
      {row.state === 'sent' && <ReceiptList messageId={row.id} />}
      {row.state !== 'sent' && (
        <Button label="Send now" isCompact onPress={closeThen(sendNow)} />
      )}
      {row.state === 'sent' && row.kind === 'photo' && (
        <Button
          label="Save photo"
          icon={DownloadIcon}
          variant="secondary"
          isCompact
          onPress={closeThen(savePhoto.mutate)}
        />
      )}
      {findLinks(row.body).map(({url, host}) => (
        <Button
          key={url}
          label={`Open ${host}`}
          icon={ExternalLinkIcon}
          variant="secondary"
          isCompact
          onPress={closeThen(() => linking.openUrl(url).catch(showErrorToast))}
        />
      ))}
      {row.body !== '' && (
        <Button
          label="Copy or share text"
          icon={ShareIcon}
          variant="secondary"
          isCompact
          onPress={closeThen(() =>
            share.shareText(row.body).catch(showErrorToast),
          )}
        />
      )}
      {canDelete && (
        <Button
          label="Delete message"
          icon={TrashIcon}
          variant="destructive"
          isCompact
          onPress={closeThen(deleteMessage)}
        />
      )}
    </Sheet>
  );
}
