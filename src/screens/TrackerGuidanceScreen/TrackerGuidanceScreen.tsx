import {useAtomValue} from 'jotai';
import BatteryLowIcon from 'lucide-react-native/icons/battery-low';
import CameraIcon from 'lucide-react-native/icons/camera';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import SearchIcon from 'lucide-react-native/icons/search';
import StoreIcon from 'lucide-react-native/icons/store';
import {View} from 'react-native';

import {undismissedTrackersAtom} from '@/atoms/trackers';
import ListRow from '@/components/ListRow';
import Screen from '@/components/Screen';
import EmergencyCallButton from '@/components/sos/EmergencyCallButton';
import ShareRecordButton from '@/components/trackers/ShareRecordButton';

const STEPS = [
  {
    icon: StoreIcon,
    title: 'Go somewhere public',
    subtitle:
      "Don't go Home or to a friend's with it. If you feel in danger, call for help now.",
  },
  {
    icon: SearchIcon,
    title: 'Look for it',
    subtitle:
      'It may be as small as a coin or as flat as a card. Check bags, pockets and linings. In a car, check the seats, trunk, wheel wells and bumpers.',
  },
  {
    icon: CameraIcon,
    title: 'Keep evidence',
    subtitle:
      'Photograph it where you found it and note any serial number. Holding an AirTag against your phone shows its serial number.',
  },
  {
    icon: LifeBuoyIcon,
    title: 'Get help',
    subtitle:
      'Police can ask the maker who owns it. If you suspect a partner or an ex, talk to a domestic violence advocate, from a phone they have never had access to.',
  },
  {
    icon: BatteryLowIcon,
    title: 'Disable it when it is safe to',
    subtitle:
      "Remove its battery or hand it to the police. Its owner may notice when it stops. Turning off your phone's Bluetooth does not stop it.",
  },
];

/** Free on every plan. */
export default function TrackerGuidanceScreen() {
  const suspects = useAtomValue(undismissedTrackersAtom);
  return (
    <Screen title="If you find a tracker" footer={<EmergencyCallButton />}>
      <View>
        {STEPS.map(step => (
          <ListRow key={step.title} {...step} />
        ))}
      </View>
      {suspects.length > 0 && <ShareRecordButton tracks={suspects} />}
    </Screen>
  );
}
