import {ScrollView, View} from 'react-native';

import PermissionBanner from '@/components/PermissionBanner';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {formatAge} from '@/domain/formatTime';
import {useStorms} from '@/hooks/useStorms';
import type {StackScreenProps} from '@/navigation/types';

import CalmCard from './sections/CalmCard';
import EvacuationSections from './sections/EvacuationSections';
import MemberSections from './sections/MemberSections';
import MissingDataNotices from './sections/MissingDataNotices';
import OtherStormsSection from './sections/OtherStormsSection';
import SafetyCheckSection from './sections/SafetyCheckSection';
import SelectionNotices from './sections/SelectionNotices';
import SourceNote from './sections/SourceNote';
import StormActions from './sections/StormActions';
import StormCard from './sections/StormCard';
import StormMap from './sections/StormMap';

export default function StormsScreen({
  route,
  navigation,
}: StackScreenProps<'Storms'>) {
  const {query, storms, isCurrent, nowMs} = useStorms();
  const selectedId = route.params?.stormId ?? storms[0]?.id;
  const storm = storms.find(({id}) => id === selectedId) ?? storms[0];
  const selectStorm = (stormId: string) => navigation.setParams({stormId});
  const updatedAt = query.data?.updatedAt;

  return (
    <Screen
      title="Storms"
      isScrollable={false}
      footer={<StormActions storm={storm} />}
      headerTrailing={
        updatedAt && (
          <Text variant="caption" className="max-w-[55%] pr-2 text-right">
            Updated {formatAge(updatedAt, nowMs)}
          </Text>
        )
      }>
      {/* The key returns the scroll position to the top when another storm is shown. */}
      <ScrollView key={storm?.id} contentContainerClassName="grow pb-6">
        {storm && <StormMap storm={storm} home={query.data?.home} />}
        <View className="grow gap-5 px-5 pt-4">
          <QueryView query={query}>
            {report => (
              <>
                {selectedId && (
                  <SelectionNotices
                    report={report}
                    storms={storms}
                    selectedId={selectedId}
                    isCurrent={
                      isCurrent && query.isFetchedAfterMount && !query.isError
                    }
                    onSelect={selectStorm}
                  />
                )}
                {storm ? (
                  <StormCard storm={storm} report={report} nowMs={nowMs} />
                ) : (
                  <CalmCard report={report} isCurrent={isCurrent} />
                )}
                <MissingDataNotices report={report} />
                <PermissionBanner
                  name="notifications"
                  message="Notifications are off, so storm warnings can't reach you."
                />
                <SafetyCheckSection />
                {storm && <MemberSections storm={storm} report={report} />}
                <OtherStormsSection
                  storms={storms.filter(other => other !== storm)}
                  onSelect={selectStorm}
                />
                <EvacuationSections report={report} storms={storms} />
                <SourceNote />
              </>
            )}
          </QueryView>
        </View>
      </ScrollView>
    </Screen>
  );
}
