import type {StormFeeds} from '@/api/generated';
import Text from '@/components/Text';

export default function SourceNote({feeds}: {feeds: StormFeeds}) {
  const isIncomplete = Object.values(feeds).some(feed => feed.isIncomplete);
  return (
    <Text variant="footnote">
      {isIncomplete &&
        "Some reports couldn't be read, so this page may be missing one. "}
      Sources: National Weather Service, National Hurricane Center and FEMA,
      which cover the United States. Arrival times are estimates. Always follow
      local officials.
    </Text>
  );
}
