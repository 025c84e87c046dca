import type {Feature, PlanId, PlanOffer, User} from '@/api/generated';

/** The plan that the user pays for and that a purchase replaces. */
export function getHeldPlanId({familyPlan, tier}: User): PlanId {
  return familyPlan === 'none' ? tier : familyPlan;
}

/** The features of `heldPlanId` that `offer` lacks. */
export function listLostFeatures(
  offers: PlanOffer[],
  heldPlanId: PlanId,
  offer: PlanOffer,
): Feature[] {
  const heldFeatures = offers.find(({id}) => id === heldPlanId)?.features ?? [];
  return heldFeatures.filter(feature => !offer.features.includes(feature));
}

/** The offers that add `feature` and take nothing away. */
export function listUpgrades(
  offers: PlanOffer[],
  heldPlanId: PlanId,
  feature: Feature,
): PlanOffer[] {
  return offers.filter(
    offer =>
      offer.features.includes(feature) &&
      listLostFeatures(offers, heldPlanId, offer).length === 0,
  );
}
