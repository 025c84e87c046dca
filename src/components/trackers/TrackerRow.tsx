import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import BluetoothIcon from 'lucide-react-native/icons/bluetooth';
import RadarIcon from 'lucide-react-native/icons/radar';

import {dismissedDeviceKeysAtom} from '@/atoms/trackers';
import ListRow from '@/components/ListRow';
import {formatAge} from '@/domain/formatTime';
import {describeTrack} from '@/domain/trackers/formatSightingRecord';
import {TRACKER_LABELS} from '@/domain/trackers/identifyDevice';
import type {DeviceTrack} from '@/domain/trackers/sample';

export default function TrackerRow({track}: {track: DeviceTrack}) {
  const navigation = useNavigation();
  const {deviceKey, kind, isOwnerNearby} = track.device;
  const isOwn = useAtomValue(dismissedDeviceKeysAtom).includes(deviceKey);
  const tone = kind === 'unknown' || isOwnerNearby ? 'moderate' : 'danger';
  const details = [
    describeTrack(track),
    `First seen ${formatAge(track.firstSample.atMs)}`,
    isOwn ? 'Marked as yours' : isOwnerNearby && 'Its owner is nearby',
  ];
  return (
    <ListRow
      icon={kind === 'unknown' ? BluetoothIcon : RadarIcon}
      tone={isOwn ? 'muted' : tone}
      title={TRACKER_LABELS[kind]}
      subtitle={details.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Tracker', {deviceKey})}
    />
  );
}
