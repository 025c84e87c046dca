import {useNavigation} from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users';
import {View} from 'react-native';

import Button from '@/components/Button';
import Introduction from '@/components/Introduction';

export default function NoCircleSection() {
  const navigation = useNavigation();
  return (
    <>
      <View className="grow justify-center">
        <Introduction
          icon={UsersIcon}
          title="Bring your family together"
          message="A circle is up to 5 people who share a chat, a calendar and SOS alerts. A Family plan adds the live map."
        />
      </View>
      <View className="gap-2">
        <Button
          label="Create a circle"
          onPress={() => navigation.navigate('CreateCircle')}
        />
        <Button
          label="Join with an invite code"
          variant="secondary"
          onPress={() => navigation.navigate('JoinCircle')}
        />
      </View>
    </>
  );
}
