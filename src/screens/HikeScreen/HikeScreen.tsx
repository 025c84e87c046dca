import {useQuery} from '@tanstack/react-query';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ShareIcon from 'lucide-react-native/icons/share';
import TrashIcon from 'lucide-react-native/icons/trash';

import {createHikeQuery} from '@/api/hikes';
import {deleteHike, HIKE_QUEUE} from '@/background/hikes/hikeActions';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import {buildGpxFile} from '@/domain/hike/buildGpxFile';
import {getHikeTitle} from '@/domain/hike/getHikeTitle';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useOutboxItems} from '@/hooks/useOutboxItems';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast} from '@/utils/toast';

import HikeDetails from './sections/HikeDetails';

export default function HikeScreen({
  navigation,
  route,
}: StackScreenProps<'Hike'>) {
  const {hikeId} = route.params;
  const session = useSession();
  const unsentItem = useOutboxItems(HIKE_QUEUE).find(
    item => item.payload.id === hikeId,
  );
  const query = useQuery({
    ...createHikeQuery(session, hikeId),
    initialData: unsentItem?.payload.hike,
  });
  const hike = query.data;

  const deletion = useDestructiveAction({
    title: 'Delete this hike?',
    message: "Its track can't be recovered.",
    confirmLabel: 'Delete',
    async action() {
      await deleteHike(session, hikeId);
      navigation.goBack();
    },
  });

  function retryUpload() {
    session.outbox
      .getQueue(HIKE_QUEUE)
      .retryItems(item => item.payload.id === hikeId);
  }

  return (
    <Screen
      title={hike ? getHikeTitle(hike.name, hike.startedAt) : 'Hike'}
      headerTrailing={
        <IconButton
          icon={TrashIcon}
          label="Delete hike"
          isDisabled={deletion.isPending}
          onPress={deletion.start}
        />
      }
      contentClassName="gap-3 pb-2 pt-0"
      footer={
        hike?.points[0] && (
          <Button
            label="Export GPX"
            icon={ShareIcon}
            variant="tinted"
            onPress={() =>
              session.services.share
                .shareFile(buildGpxFile(hike))
                .catch(showErrorToast)
            }
          />
        )
      }>
      {unsentItem?.failure && (
        <Banner
          tone="danger"
          icon={CircleAlertIcon}
          message={`This hike wasn't uploaded. ${unsentItem.failure.message}`}
          action={{label: 'Try again', onPress: retryUpload}}
        />
      )}
      <QueryView query={query}>{data => <HikeDetails hike={data} />}</QueryView>
    </Screen>
  );
}
