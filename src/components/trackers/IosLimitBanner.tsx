import Banner from '@/components/Banner';
import {useServices} from '@/services/ServicesProvider';

export default function IosLimitBanner() {
  return useServices().device.platform === 'ios' ? (
    <Banner message="iPhone hides what identifies an AirTag or another Find My tracker. Here one can appear only as an unknown device, and only while Porchlight is open. Keep Apple's own Tracking Notifications on." />
  ) : null;
}
