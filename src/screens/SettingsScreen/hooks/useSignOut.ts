import {hikeRecordingAtom} from '@/atoms/hike';
import {hasPendingCheckInAtom, isSosActiveAtom} from '@/atoms/location';
import {formatCount} from '@/domain/formatText';
import {useConfirm} from '@/modals/ConfirmProvider';
import {useRuntime} from '@/runtime/RuntimeProvider';
import type {Session} from '@/runtime/Session';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

export function useSignOut(): () => Promise<void> {
  const runtime = useRuntime();
  const session = useSession();
  const confirm = useConfirm();

  return async () => {
    const warnings = listWarnings(session);
    const isConfirmed = await confirm({
      title: 'Sign out of this phone?',
      message: [
        ...warnings,
        'SOS, crash check-in and location sharing stop here until you sign in again.',
      ].join('\n\n'),
      confirmLabel: warnings.length > 0 ? 'Sign out anyway' : 'Yes, sign out',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // The phone goes first: a revocation by the server would keep the unsent items.
    await runtime.signOut();
    await session.api
      .post('/auth/logout')
      .catch(() =>
        showToast(
          "You're signed out. This phone stays under Devices until you remove it there.",
        ),
      );
  };
}

function listWarnings({outbox, store}: Session): string[] {
  const warnings = [];
  if (store.get(isSosActiveAtom)) {
    warnings.push(
      'Your SOS is active. Your contacts will stop getting your location.',
    );
  }
  if (store.get(hasPendingCheckInAtom)) {
    warnings.push(
      "You haven't checked in yet. Your SOS contacts will still be alerted when the time is up.",
    );
  }
  if (store.get(hikeRecordingAtom)) {
    warnings.push("This deletes the hike you're recording.");
  }
  const unsentCount = Object.values(outbox.countUnsentItems()).reduce(
    (sum, count) => sum + count,
    0,
  );
  if (unsentCount > 0) {
    warnings.push(
      `This deletes ${formatCount(unsentCount, 'unsent item')}, such as messages, alerts or location updates.`,
    );
  }
  return warnings;
}
