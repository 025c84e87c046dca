import Banner from '@/components/Banner';
import {useServices} from '@/services/ServicesProvider';

export default function IosLimitBanner() {
  return useServices().device.platform === 'ios' ? (
    <Banner message="iPhone hides AirTags and other Find My trackers unless Porchlight is open, and one may still show as an unknown device. Keep Apple's own Tracking Notifications on." />
  ) : null;
}
