import {CompanionControls} from './CompanionControls';
import {ShareControls} from './ShareControls';

export function NativeControls() {
  return (
    <>
      <CompanionControls />
      <ShareControls />
    </>
  );
}
