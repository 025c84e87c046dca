import ClockIcon from 'lucide-react-native/icons/clock';

import Banner, {type Action} from '@/components/Banner';
import {PLAN_NAMES} from '@/constants/plans';
import {formatDayAndTime} from '@/domain/formatTime';
import {useCircle} from '@/hooks/useCircle';

export default function PlanEndBanner({action}: {action?: Action}) {
  const circle = useCircle().data;
  if (!circle?.planEndsAt || circle.planType === 'none') {
    return null;
  }
  return (
    <Banner
      tone="moderate"
      icon={ClockIcon}
      message={`${PLAN_NAMES[circle.planType]} belongs to someone who left your circle. It ends ${formatDayAndTime(circle.planEndsAt)}.`}
      action={action}
    />
  );
}
