import {View} from 'react-native';

import type {StormFeature, StormReport} from '@/api/generated';
import Section from '@/components/Section';

import MemberRow from '../components/MemberRow';

interface Props {
  storm: StormFeature;
  report: StormReport;
}

export default function MemberSections({storm, report}: Props) {
  const {memberIdsInPath} = storm;
  const unknownMemberIds = report.unknownMemberIds.filter(
    userId => !memberIdsInPath.includes(userId),
  );
  return (
    <>
      <MemberSection
        title="In the path"
        userIds={memberIdsInPath}
        description={
          memberIdsInPath.length === 0
            ? 'Nobody you can see is in it right now.'
            : undefined
        }
      />
      {unknownMemberIds.length > 0 && (
        <MemberSection
          title="Location unknown"
          userIds={unknownMemberIds}
          description="Could be in the path too."
        />
      )}
    </>
  );
}

interface MemberSectionProps {
  title: string;
  description: string | undefined;
  userIds: string[];
}

function MemberSection({title, description, userIds}: MemberSectionProps) {
  return (
    <Section title={title} description={description}>
      <View role="group" aria-label={title}>
        {userIds.map(userId => (
          <MemberRow key={userId} userId={userId} />
        ))}
      </View>
    </Section>
  );
}
