import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import type {StormFeature, StormReport} from '@/api/generated';
import Banner from '@/components/Banner';
import {formatStormName, mustShelter} from '@/domain/storms';
import {useSession} from '@/runtime/SessionProvider';

interface Props {
  report: StormReport;
  storms: StormFeature[];
  selectedId: string;
  /** A push can arrive before the report that holds its storm. */
  isCurrent: boolean;
  onSelect(stormId: string): void;
}

/** Says when the selected storm is gone, or hides one that is more urgent. */
export default function SelectionNotices({
  report,
  storms,
  selectedId,
  isCurrent,
  onSelect,
}: Props) {
  const {userId} = useSession();
  if (!storms.some(({id}) => id === selectedId)) {
    return (
      <Banner
        tone="muted"
        message={
          isCurrent
            ? "That alert has ended, or isn't near you."
            : "That alert hasn't loaded. It may still be in force."
        }
      />
    );
  }
  const warning = storms.find(storm => mustShelter(storm, report, userId));
  if (!warning || warning.id === selectedId) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={TriangleAlertIcon}
      message={`${formatStormName(warning)}. Shelter now.`}
      action={{label: 'View', onPress: () => onSelect(warning.id)}}
    />
  );
}
