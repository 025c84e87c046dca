import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import FontScaleLimit from '@/components/FontScaleLimit';
import SosButton from '@/components/sos/SosButton';
import {useIsTextLarge} from '@/hooks/useFontScale';
import {mergeClasses} from '@/utils/mergeClasses';

import {selectionAtom} from './atoms';
import MapSheet from './components/MapSheet';
import CardCarousel from './sections/CardCarousel';
import FamilyMap from './sections/FamilyMap';
import MapControls from './sections/MapControls';
import MapHeader from './sections/MapHeader';
import SelectionDetails from './sections/SelectionDetails';

// On a shorter screen, a column of controls would reach the banners.
const MIN_COLUMN_LAYOUT_HEIGHT = 780;
// With several banners, the map must still have an area in which to fit the pins.
const MAX_TOP_PADDING_FRACTION = 0.33;
const CONTROLS_PADDING = 60;
const EDGE_PADDING = 12;

export default function MapScreen() {
  const selection = useAtomValue(selectionAtom);
  const {height: windowHeight} = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [carouselHeight, setCarouselHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const isTextLarge = useIsTextLarge();
  const isRowLayout =
    !selection && (windowHeight < MIN_COLUMN_LAYOUT_HEIGHT || isTextLarge);
  const bottom = selection && sheetHeight > 0 ? sheetHeight : carouselHeight;
  const padding = {
    top: Math.min(headerHeight, windowHeight * MAX_TOP_PADDING_FRACTION),
    right: isRowLayout ? EDGE_PADDING : CONTROLS_PADDING,
    bottom: isRowLayout ? bottom + CONTROLS_PADDING : bottom,
    left: EDGE_PADDING,
  };

  return (
    <View className="flex-1 overflow-hidden bg-fill">
      <FamilyMap padding={padding} />
      <FontScaleLimit>
        <MapHeader
          bottomInset={bottom + controlsHeight}
          isCompact={selection !== null}
          onHeightChange={setHeaderHeight}
        />
        <CardCarousel
          isHidden={selection !== null}
          onHeightChange={setCarouselHeight}
        />
      </FontScaleLimit>
      {selection && (
        <MapSheet onHeightChange={setSheetHeight}>
          <SelectionDetails selection={selection} />
        </MapSheet>
      )}
      {/* Last, so that nothing is drawn over the SOS button. */}
      <View
        pointerEvents="box-none"
        className={mergeClasses(
          'absolute right-5 gap-2 pb-3',
          isRowLayout ? 'flex-row items-center' : 'flex-col items-end',
        )}
        onLayout={({nativeEvent}) =>
          setControlsHeight(nativeEvent.layout.height)
        }
        style={{bottom}}>
        {!selection && <MapControls />}
        <SosButton />
      </View>
    </View>
  );
}
