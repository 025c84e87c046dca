import MapPinIcon from 'lucide-react-native/icons/map-pin';
import TornadoIcon from 'lucide-react-native/icons/tornado';
import XIcon from 'lucide-react-native/icons/x';
import {Image, ScrollView, View} from 'react-native';

import IconButton from '@/components/IconButton';
import IconTile from '@/components/IconTile';
import Text from '@/components/Text';
import type {Attachment} from '@/domain/chat/draft';

interface Props {
  attachments: Attachment[];
  onRemove(attachment: Attachment): void;
}

export default function DraftAttachments({attachments, onRemove}: Props) {
  if (attachments.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2">
      {attachments.map((attachment, index) => {
        const {name, picture} = describeAttachment(attachment);
        return (
          <View
            key={index}
            className="flex-row items-center gap-2 rounded-xl border border-border py-1 pl-1.5">
            {picture}
            <Text variant="label" numberOfLines={1} className="max-w-40">
              {name}
            </Text>
            <IconButton
              icon={XIcon}
              color="muted"
              label={`Remove ${name}`}
              onPress={() => onRemove(attachment)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

function describeAttachment(attachment: Attachment) {
  if ('photo' in attachment) {
    const source = {uri: attachment.photo.uri};
    return {
      name: 'Photo',
      picture: <Image source={source} className="size-10 rounded-lg" />,
    };
  }
  return 'place' in attachment
    ? {name: attachment.place.name, picture: <IconTile icon={MapPinIcon} />}
    : {
        name: attachment.storm.name,
        picture: <IconTile icon={TornadoIcon} tone="danger" />,
      };
}
