import type {LucideIcon} from 'lucide-react-native';
import {useReducer} from 'react';
import {View} from 'react-native';

import Avatar from '@/components/Avatar';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import {useColors} from '@/hooks/useColors';
import type {MarkerProps} from '@/services/map';
import {useServices} from '@/services/ServicesProvider';
import {mergeClasses} from '@/utils/mergeClasses';

// Above the markers of places.
const Z_INDEX = 10;
const MAX_AVATAR_COUNT = 3;
// The center of the 44-point avatar, above a gap of 4 and a label of 24.
const LABELLED_ANCHOR_Y = 22 / 72;

interface Props extends Omit<
  MarkerProps,
  'children' | 'contentKey' | 'anchorY'
> {
  /** Several people are drawn as overlapping avatars. */
  people: {userId: string; name: string}[];
  label?: string;
  icon?: LucideIcon;
  isDimmed?: boolean;
}

export default function PersonMarker({
  people,
  label,
  icon,
  isDimmed,
  ...markerProps
}: Props) {
  const {Marker} = useServices().map;
  const {surface} = useColors();
  const [photoCount, countPhoto] = useReducer((count: number) => count + 1, 0);
  const names = people.map(person => person.name);
  const content = [names, label, isDimmed, surface, photoCount];

  return (
    <Marker
      contentKey={JSON.stringify(content)}
      anchorY={label ? LABELLED_ANCHOR_Y : undefined}
      zIndex={Z_INDEX}
      {...markerProps}>
      <View className="items-center gap-1">
        <View
          className={mergeClasses(
            'flex-row',
            isDimmed ? 'opacity-60' : 'opacity-100',
          )}>
          {people.slice(0, MAX_AVATAR_COUNT).map(({userId, name}, index) => (
            <View
              key={userId}
              className={mergeClasses(
                'rounded-full border-[3px] border-white bg-white',
                index > 0 ? '-ml-3' : 'ml-0',
              )}>
              <Avatar
                name={name}
                userId={userId}
                size={38}
                onPhotoLoad={countPhoto}
              />
            </View>
          ))}
        </View>
        {label ? (
          <View className="h-6 max-w-44 flex-row items-center gap-1 rounded-full border border-border bg-surface px-2">
            {icon && <Icon icon={icon} size={14} />}
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              className="shrink font-semibold text-xs">
              {label}
            </Text>
          </View>
        ) : null}
      </View>
    </Marker>
  );
}
