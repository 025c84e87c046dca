import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {View} from 'react-native';

import {createThreatReportQuery} from '@/api/score';
import Button from '@/components/Button';
import Card from '@/components/Card';
import PickerField from '@/components/PickerField';
import QueryView from '@/components/QueryView';
import AdviceSection from '@/components/score/AdviceSection';
import CrimeSourceNote from '@/components/score/CrimeSourceNote';
import ScoreBanners from '@/components/score/ScoreBanners';
import ScoreSummary from '@/components/score/ScoreSummary';
import TimeChips from '@/components/score/TimeChips';
import Screen from '@/components/Screen';
import type {NamedPlace} from '@/domain/geo';
import {describeCrimeFactor} from '@/domain/scoreText';
import {useFutureTime} from '@/hooks/useFutureTime';
import {useSession} from '@/runtime/SessionProvider';
import {useServices} from '@/services/ServicesProvider';
import {showErrorToast} from '@/utils/toast';

import AlertList from '../components/AlertList';
import HourChart from '../components/HourChart';
import TypeBreakdown from '../components/TypeBreakdown';
import {formatReportText} from '../formatReportText';

interface Props {
  place: NamedPlace;
  onChangePlace(): void;
}

export default function ReportSection({place, onChangePlace}: Props) {
  const navigation = useNavigation();
  const {share} = useServices();
  const [time, setTime] = useFutureTime();
  const query = useQuery(createThreatReportQuery(useSession(), place, time));

  function shareReport() {
    if (query.data) {
      const text = formatReportText(place.name, query.data, Date.now());
      share.shareText(text).catch(showErrorToast);
    }
  }

  const timeChips = <TimeChips value={time} onChange={setTime} />;
  const footer = (
    <View className="flex-row gap-2">
      <Button
        label="Share"
        variant="secondary"
        className="flex-1"
        isDisabled={!query.data}
        onPress={shareReport}
      />
      <Button
        label="Plan a route"
        className="flex-[2]"
        onPress={() =>
          navigation.navigate('RoutePlanner', {destination: place})
        }
      />
    </View>
  );

  return (
    <Screen title="Threat report" footer={footer}>
      <PickerField
        label="Destination"
        icon={MapPinIcon}
        valueText={place.name}
        onPress={onChangePlace}
      />
      {time && query.isLoadingError && timeChips}
      <QueryView query={query}>
        {({score, incidentsByType, incidentsByHour, localHour}) => (
          <>
            <Card>
              <ScoreSummary
                isCompact
                result={score}
                caption={describeCrimeFactor(score)}
              />
            </Card>
            <ScoreBanners result={score} />
            {timeChips}
            <AdviceSection items={score.adviceItems} />
            <AlertList result={score} />
            {score.incidentCount > 0 && (
              <>
                <TypeBreakdown typeCounts={incidentsByType} />
                <HourChart counts={incidentsByHour} selectedHour={localHour} />
              </>
            )}
            <CrimeSourceNote result={score} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
