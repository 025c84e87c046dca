import {placeRequestAtom} from '@/atoms/placePicker';
import type {NamedPlace} from '@/domain/geo';

import {advanceTime, type TestPhone} from './TestPhone';

/** Completes the picker that the screen under test has opened. Null cancels it. */
export async function answerPlacePicker(
  phone: TestPhone,
  place: NamedPlace | null,
) {
  const request = phone.session.store.get(placeRequestAtom);
  if (!request) {
    throw new Error('the place picker is not open');
  }
  request.resolve(place);
  await advanceTime();
}
