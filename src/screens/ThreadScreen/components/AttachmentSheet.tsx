import {useSetAtom} from 'jotai';
import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import TornadoIcon from 'lucide-react-native/icons/tornado';
import {View} from 'react-native';

import {appendToDraftAtom} from '@/atoms/chat';
import ListRow from '@/components/ListRow';
import {type Attachment, toStormAttachment} from '@/domain/chat/draft';
import {formatStormName} from '@/domain/storms';
import {usePlacePicker} from '@/hooks/usePlacePicker';
import {useStorms, useStormSummary} from '@/hooks/useStorms';
import Sheet from '@/modals/Sheet';
import type {PhotoSource} from '@/services/photos';
import {useServices} from '@/services/ServicesProvider';
import {showErrorToast} from '@/utils/toast';

interface Props {
  threadId: string;
  onClose(): void;
}

export default function AttachmentSheet({threadId, onClose}: Props) {
  const {photos} = useServices();
  const {storms} = useStorms();
  const stormSummary = useStormSummary();
  const pickPlace = usePlacePicker();
  const appendToDraft = useSetAtom(appendToDraftAtom);

  function addAttachment(attachment: Attachment | null) {
    if (attachment) {
      appendToDraft(threadId, {attachments: [attachment]});
    }
  }

  function attachPhoto(source: PhotoSource) {
    onClose();
    photos
      .pickPhoto(source)
      .then(photo => addAttachment(photo && {photo}), showErrorToast);
  }

  async function attachPlace() {
    onClose();
    const place = await pickPlace({title: 'Share a place'});
    addAttachment(place && {place});
  }

  return (
    <Sheet title="Attach" onClose={onClose}>
      <View>
        <ListRow
          icon={ImageIcon}
          title="Choose a photo"
          onPress={() => attachPhoto('library')}
        />
        <ListRow
          icon={CameraIcon}
          title="Take a photo"
          onPress={() => attachPhoto('camera')}
        />
        <ListRow
          icon={MapPinIcon}
          title="Share a place"
          onPress={attachPlace}
        />
        {storms.map(storm => (
          <ListRow
            key={storm.id}
            icon={TornadoIcon}
            tone="danger"
            title={formatStormName(storm)}
            onPress={() => {
              onClose();
              addAttachment(toStormAttachment(storm));
            }}
          />
        ))}
        {storms.length === 0 && (
          <ListRow
            icon={TornadoIcon}
            tone="muted"
            title="Storm warning"
            subtitle={stormSummary.label}
          />
        )}
      </View>
    </Sheet>
  );
}
