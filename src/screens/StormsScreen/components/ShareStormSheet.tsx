import {useNavigation} from '@react-navigation/native';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import ShareIcon from 'lucide-react-native/icons/share';
import {View} from 'react-native';

import type {StormFeature} from '@/api/generated';
import ListRow from '@/components/ListRow';
import Text from '@/components/Text';
import {formatStormName, formatStormTitle} from '@/domain/storms';
import Sheet from '@/modals/Sheet';
import {useServices} from '@/services/ServicesProvider';
import {showErrorToast} from '@/utils/toast';

interface Props {
  storm: StormFeature;
  onClose(): void;
}

/** The shared text names neither Home nor a member, since its readers may not see them. */
export default function ShareStormSheet({storm, onClose}: Props) {
  const navigation = useNavigation();
  const {share} = useServices();
  const text = `${formatStormTitle(storm, Date.now())}. ${storm.advice} Source: ${storm.issuedBy}.`;

  function shareToChat() {
    onClose();
    navigation.navigate('ShareToChat', {
      storm: {
        id: storm.id,
        name: formatStormName(storm),
        summary: storm.advice,
      },
    });
  }

  function shareToOtherApp() {
    onClose();
    share.shareText(text).catch(showErrorToast);
  }

  return (
    <Sheet title="Share this alert" onClose={onClose}>
      <Text className="text-muted">{text}</Text>
      <View>
        <ListRow
          icon={MessageCircleIcon}
          title="Send in a chat"
          onPress={shareToChat}
        />
        <ListRow
          icon={ShareIcon}
          title="Share with another app"
          onPress={shareToOtherApp}
        />
      </View>
    </Sheet>
  );
}
