import {useNavigation} from '@react-navigation/native';
import BookmarkPlusIcon from 'lucide-react-native/icons/bookmark-plus';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import RouteIcon from 'lucide-react-native/icons/route';
import {View} from 'react-native';

import ListRow from '@/components/ListRow';
import type {NamedPlace} from '@/domain/geo';

interface Props {
  place: NamedPlace;
  isOwnPosition: boolean;
}

export default function PlaceActions({place, isOwnPosition}: Props) {
  const navigation = useNavigation();
  return (
    <View className="border-t border-border pt-2">
      <ListRow
        icon={FileTextIcon}
        title="Full threat report"
        onPress={() => navigation.navigate('ThreatReport', {place})}
      />
      {!isOwnPosition && (
        <>
          <ListRow
            icon={RouteIcon}
            title="Route here"
            onPress={() =>
              navigation.navigate('RoutePlanner', {destination: place})
            }
          />
          <ListRow
            icon={MessageCircleIcon}
            title="Send to a chat"
            onPress={() => navigation.navigate('ShareToChat', {place})}
          />
          <ListRow
            icon={BookmarkPlusIcon}
            title="Save as a Spot"
            onPress={() => navigation.navigate('SpotEditor', {position: place})}
          />
        </>
      )}
    </View>
  );
}
