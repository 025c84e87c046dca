import {useAtomValue} from 'jotai';
import FootprintsIcon from 'lucide-react-native/icons/footprints';

import {bluetoothStateAtom} from '@/atoms/trackers';
import Button from '@/components/Button';
import Introduction from '@/components/Introduction';
import Screen from '@/components/Screen';
import IosLimitBanner from '@/components/trackers/IosLimitBanner';
import ScanProblemBanners from '@/components/trackers/ScanProblemBanners';

import {useFollowCheck} from './hooks/useFollowCheck';
import CheckProgress from './sections/CheckProgress';
import CheckResult from './sections/CheckResult';

export default function FollowCheckScreen() {
  const {isRunning, result, start, end} = useFollowCheck();
  const canScan = useAtomValue(bluetoothStateAtom) === 'on';
  return (
    <Screen
      title="Follow check"
      footer={
        isRunning ? (
          <Button label="End" onPress={end} />
        ) : (
          <Button
            label={result ? 'Start again' : 'Start'}
            isDisabled={!canScan}
            onPress={start}
          />
        )
      }>
      <ScanProblemBanners />
      {!result && (
        <Introduction
          icon={FootprintsIcon}
          title="See what comes along"
          message="Take your usual bag and coat, and walk a few blocks in one direction. To check your car, drive it instead. Keep this screen open."
        />
      )}
      {result && isRunning && <CheckProgress result={result} />}
      {result && !isRunning && <CheckResult result={result} />}
      <IosLimitBanner />
    </Screen>
  );
}
