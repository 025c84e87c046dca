import {useAtomValue} from 'jotai';
import RadarIcon from 'lucide-react-native/icons/radar';
import {useMemo} from 'react';

import {bluetoothStateAtom, scanSamplesAtom} from '@/atoms/trackers';
import Card from '@/components/Card';
import ListRow, {type ListRowProps} from '@/components/ListRow';
import Text from '@/components/Text';
import {formatCount} from '@/domain/formatText';
import {formatAge} from '@/domain/formatTime';
import {MIN_PLACE_COUNT} from '@/domain/trackers/findSuspectTrackers';
import {listPlaces} from '@/domain/trackers/sample';
import {useNow} from '@/hooks/useNow';

const MAX_CURRENT_SCAN_AGE_MS = 15 * 60_000;

export default function ScanSummary({suspectCount}: {suspectCount: number}) {
  const nowMs = useNow();
  const samples = useAtomValue(scanSamplesAtom);
  const isBluetoothOn = useAtomValue(bluetoothStateAtom) === 'on';
  const placeCount = useMemo(() => listPlaces(samples).length, [samples]);
  const lastScanMs = samples.at(-1)?.atMs ?? 0;

  function describeResult(): ListRowProps {
    if (suspectCount > 0) {
      const devices = formatCount(suspectCount, 'device');
      return {tone: 'danger', title: `${devices} moved with you`};
    }
    if (!isBluetoothOn) {
      return {tone: 'muted', title: 'Not scanning'};
    }
    if (nowMs - lastScanMs > MAX_CURRENT_SCAN_AGE_MS) {
      return {tone: 'muted', title: 'Waiting for a scan'};
    }
    return placeCount < MIN_PLACE_COUNT
      ? {tone: 'primary', title: 'Too few places to tell yet'}
      : {tone: 'low', title: 'No following device found'};
  }

  return (
    <Card className="gap-1 pt-2">
      <ListRow
        icon={RadarIcon}
        subtitle={
          lastScanMs
            ? `Last scan ${formatAge(lastScanMs, nowMs)}`
            : 'No scans yet'
        }
        {...describeResult()}
      />
      <Text variant="caption">
        Porchlight looks for Bluetooth devices that turn up in three or more
        places with you. It can't detect GPS-only trackers. Sightings stay on
        this phone.
      </Text>
    </Card>
  );
}
