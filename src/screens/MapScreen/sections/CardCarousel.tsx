import {ScrollView, useWindowDimensions, View} from 'react-native';

import {useHasFeature} from '@/hooks/useCurrentUser';
import {mergeClasses} from '@/utils/mergeClasses';

import MemberCard from '../components/MemberCard';
import PromptCard from '../components/PromptCard';
import {useMapPrompt} from '../hooks/useMapPrompt';
import {useOtherPeople} from '../hooks/usePeople';

const GUTTER = 20;
const CARD_GAP = 12;
const NEXT_CARD_PREVIEW_WIDTH = 32;

interface Props {
  /** It stays mounted under a sheet, which keeps its scroll position. */
  isHidden: boolean;
  onHeightChange(height: number): void;
}

export default function CardCarousel({isHidden, onHeightChange}: Props) {
  const {width: windowWidth} = useWindowDimensions();
  const prompt = useMapPrompt();
  const hasPlan = useHasFeature('location_sharing');
  const others = useOtherPeople();
  // Without a plan everyone is hidden, which the prompt explains, except during an SOS.
  const people = [
    ...others.filter(({status}) => status !== 'hidden'),
    ...others.filter(({status}) => status === 'hidden' && hasPlan),
  ];
  const cardCount = people.length + (prompt ? 1 : 0);
  const width =
    windowWidth - 2 * GUTTER - (cardCount > 1 ? NEXT_CARD_PREVIEW_WIDTH : 0);

  return (
    <View
      aria-hidden={isHidden}
      pointerEvents={isHidden ? 'none' : 'box-none'}
      onLayout={({nativeEvent}) => onHeightChange(nativeEvent.layout.height)}
      className={mergeClasses(
        'absolute inset-x-0 bottom-0',
        isHidden ? 'opacity-0' : 'opacity-100',
      )}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        decelerationRate="fast"
        snapToInterval={width + CARD_GAP}
        contentContainerClassName="gap-3 px-5 pb-4 pt-2">
        {prompt && <PromptCard {...prompt} width={width} />}
        {people.map(person => (
          <MemberCard key={person.userId} {...person} width={width} />
        ))}
      </ScrollView>
    </View>
  );
}
