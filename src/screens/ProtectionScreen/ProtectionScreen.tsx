import {useAtomValue} from 'jotai';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import {permissionsAtom} from '@/atoms/device';
import {isAccelerometerMissingAtom} from '@/atoms/sos';
import Banner from '@/components/Banner';
import Screen from '@/components/Screen';

import {useChecklist} from './hooks/useChecklist';
import ChecklistSection from './sections/ChecklistSection';
import SummarySection from './sections/SummarySection';

export default function ProtectionScreen() {
  const items = useChecklist();
  const isAccelerometerMissing = useAtomValue(isAccelerometerMissingAtom);
  const {criticalAlerts} = useAtomValue(permissionsAtom);
  const enabledItems = items.filter(({state}) => state === 'on');
  return (
    <Screen title="Protection checklist">
      <SummarySection
        enabledCount={enabledItems.length}
        totalCount={items.length}
      />
      {isAccelerometerMissing && (
        <Banner
          tone="moderate"
          icon={TriangleAlertIcon}
          message="This phone has no motion sensor, so it can't detect a crash."
        />
      )}
      {criticalAlerts === 'unavailable' && (
        <Banner
          tone="moderate"
          icon={BellOffIcon}
          message="An SOS makes no sound while this phone is on silent. Keep the ringer on at night."
        />
      )}
      <ChecklistSection
        title="Needs attention"
        items={items.filter(({state}) => state !== 'on')}
      />
      <ChecklistSection title="Working" items={enabledItems} />
    </Screen>
  );
}
