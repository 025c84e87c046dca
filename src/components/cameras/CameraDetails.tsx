import {useNavigation} from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {View} from 'react-native';

import type {RoadCamera} from '@/api/generated';
import Banner from '@/components/Banner';
import Chip from '@/components/Chip';
import {useHasFeature} from '@/hooks/useCurrentUser';

import LiveImage from './LiveImage';

interface Props {
  camera: RoadCamera;
  /** Called before another screen opens, which a modal sheet would cover. */
  onNavigate?(): void;
}

/** A camera's live view. Give it the camera's ID as its key. */
export default function CameraDetails({camera, onNavigate}: Props) {
  const navigation = useNavigation();
  const [viewIndex, setViewIndex] = useState(0);
  const path = `/cameras/${camera.id}/views/${viewIndex}`;

  function openPlans() {
    onNavigate?.();
    navigation.navigate('Plan', {feature: 'live_cameras'});
  }

  if (!useHasFeature('live_cameras')) {
    return (
      <Banner
        icon={LockIcon}
        message="Live camera views come with Core."
        action={{label: 'See plans', onPress: openPlans}}
      />
    );
  }
  return (
    <View className="gap-3">
      <LiveImage key={path} path={path} label={`Live view of ${camera.name}`} />
      {camera.viewNames.length > 1 && (
        <View
          role="radiogroup"
          aria-label="Views"
          className="flex-row flex-wrap gap-2">
          {camera.viewNames.map((name, index) => (
            <Chip
              key={index}
              label={name}
              isSelected={index === viewIndex}
              onPress={() => setViewIndex(index)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
