import {formatAge} from '@/domain/formatTime';
import type {SnapshotRow} from '@/services/companion';

import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {useSimulator} from '../SimulatorProvider';

function describeRow({status, freshness}: SnapshotRow): string {
  if (!freshness) {
    return status;
  }
  const isStale = Date.now() >= freshness.staleAtMs;
  return `${isStale ? freshness.staleStatus : status} · ${formatAge(freshness.atMs)}`;
}

export function CompanionControls() {
  const {companion} = useSimulator();
  const {userId, rows, sosStatus, checkIn} = companion.snapshot ?? {};
  return (
    <ControlSection title="Widget and watch">
      {rows?.map(row => (
        <article key={row.id}>
          <strong>{row.title}</strong>
          <p>{describeRow(row)}</p>
        </article>
      ))}
      {sosStatus && <p>{sosStatus}</p>}
      {checkIn && (
        <>
          <p>{checkIn.prompt}</p>
          <ActionButton
            label="I'm OK on the watch"
            onPress={() => companion.confirmCheckIn(checkIn.id)}
          />
        </>
      )}
      {userId ? (
        <ActionButton
          label="SOS from the watch"
          onPress={() => companion.sendSos()}
        />
      ) : (
        <p>Signed out</p>
      )}
    </ControlSection>
  );
}
