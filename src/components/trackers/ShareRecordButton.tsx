import ShareIcon from 'lucide-react-native/icons/share-2';

import Button from '@/components/Button';
import {formatSightingRecord} from '@/domain/trackers/formatSightingRecord';
import type {DeviceTrack} from '@/domain/trackers/sample';
import {useServices} from '@/services/ServicesProvider';
import {showErrorToast} from '@/utils/toast';

export default function ShareRecordButton({tracks}: {tracks: DeviceTrack[]}) {
  const {share} = useServices();

  function shareRecord() {
    const content = formatSightingRecord(tracks);
    share
      .shareFile({
        name: 'tracker-sightings.txt',
        mimeType: 'text/plain',
        content,
      })
      .catch(showErrorToast);
  }

  return (
    <Button
      label="Share record of sightings"
      icon={ShareIcon}
      variant="secondary"
      isCompact
      onPress={shareRecord}
    />
  );
}
