import PencilIcon from 'lucide-react-native/icons/pencil';

import IconButton from '@/components/IconButton';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import {useCircle} from '@/hooks/useCircle';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import CircleDetails from './sections/CircleDetails';
import NoCircleSection from './sections/NoCircleSection';

export default function CircleScreen({navigation}: StackScreenProps<'Circle'>) {
  const {userId} = useSession();
  const query = useCircle();
  return (
    <Screen
      title={query.data?.name ?? 'Circle'}
      headerTrailing={
        query.data?.ownerId === userId && (
          <IconButton
            icon={PencilIcon}
            label="Rename circle"
            onPress={() => navigation.navigate('RenameCircle')}
          />
        )
      }>
      <QueryView query={query}>
        {circle =>
          circle ? <CircleDetails circle={circle} /> : <NoCircleSection />
        }
      </QueryView>
    </Screen>
  );
}
