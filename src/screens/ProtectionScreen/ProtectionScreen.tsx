import {useAtomValue} from 'jotai';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import {isAccelerometerMissingAtom} from '@/atoms/sos';
import Banner from '@/components/Banner';
import Screen from '@/components/Screen';

import {useChecklist} from './hooks/useChecklist';
import ChecklistSection from './sections/ChecklistSection';
import SummarySection from './sections/SummarySection';

export default function ProtectionScreen() {
  const items = useChecklist();
  const isAccelerometerMissing = useAtomValue(isAccelerometerMissingAtom);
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
      <ChecklistSection
        title="Needs attention"
        items={items.filter(({state}) => state !== 'on')}
      />
      <ChecklistSection title="Working" items={enabledItems} />
    </Screen>
  );
}
