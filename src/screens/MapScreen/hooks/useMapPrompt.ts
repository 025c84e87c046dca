import {useNavigation} from '@react-navigation/native';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import LockIcon from 'lucide-react-native/icons/lock';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';

import {useCircle} from '@/hooks/useCircle';
import {useHasFeature} from '@/hooks/useCurrentUser';

import type {Prompt} from '../components/PromptCard';
import {useCircleMap} from './usePeople';

/** Returns the user's next step toward a live map, or null if they have one. */
export function useMapPrompt(): Prompt | null {
  const navigation = useNavigation();
  const hasPlan = useHasFeature('location_sharing');
  const circleQuery = useCircle();
  const queries = [circleQuery, useCircleMap()];
  const circle = circleQuery.data;
  const openCircle = () => navigation.navigate('Circle');

  if (circle === null) {
    return {
      icon: UsersIcon,
      title: 'Create or join a circle',
      subtitle: "Chat with your family and get each other's SOS alerts.",
      onPress: openCircle,
    };
  }
  if (queries.some(query => query.isLoadingError)) {
    return {
      icon: CloudOffIcon,
      title: "Can't load your circle",
      subtitle: 'Check your connection, then tap to try again.',
      onPress: () => queries.forEach(query => void query.refetch()),
    };
  }
  if (circle?.members.length === 1) {
    return {
      icon: UserPlusIcon,
      title: 'Invite your family',
      subtitle: 'Send them your invite code.',
      onPress: openCircle,
    };
  }
  if (circle && !hasPlan) {
    return {
      icon: LockIcon,
      title: 'See your family here',
      subtitle: 'Live locations need a Family plan.',
      onPress: () => navigation.navigate('Plan', {feature: 'location_sharing'}),
    };
  }
  return null;
}
