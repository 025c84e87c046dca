import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {View} from 'react-native';

import type {Feature, PlanId} from '@/api/generated';
import Banner from '@/components/Banner';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {getHeldPlanId, listLostFeatures, listUpgrades} from '@/domain/plans';
import {useCircle} from '@/hooks/useCircle';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useSession} from '@/runtime/SessionProvider';

import FeatureSummary from './FeatureSummary';
import PlanCard from './PlanCard';
import PlanEndBanner from './PlanEndBanner';
import PurchaseButton from './PurchaseButton';
import SavedDataBanner, {canHaveSavedData} from './SavedDataBanner';

/** Offers the plans that unlock `feature`, or every plan without one. */
export default function Paywall({feature}: {feature?: Feature}) {
  const {api} = useSession();
  const circle = useCircle().data ?? null;
  const heldPlanId = getHeldPlanId(useCurrentUser());
  const [selectedId, setSelectedId] = useState<PlanId>();
  const catalog = useQuery({
    queryKey: ['plans'],
    queryFn: ({signal}) => api.get('/plans', {signal}),
  });

  const allOffers = catalog.data?.plans ?? [];
  const offers = feature
    ? listUpgrades(allOffers, heldPlanId, feature)
    : allOffers;
  const familyPlanId = circle?.planType === 'none' ? null : circle?.planType;
  const selectedOffer =
    offers.find(({id}) => id === (selectedId ?? familyPlanId ?? heldPlanId)) ??
    offers[0];
  const isCurrent = (id: PlanId) =>
    id === familyPlanId ||
    (id === heldPlanId && !(id === 'free' && familyPlanId));

  const footer = catalog.data?.isBillingConnected && selectedOffer && (
    <PurchaseButton
      key={selectedOffer.id}
      offer={selectedOffer}
      heldPlanId={heldPlanId}
      lostFeatures={listLostFeatures(allOffers, heldPlanId, selectedOffer)}
    />
  );
  return (
    <Screen title={feature ? 'Upgrade' : 'Plan'} footer={footer}>
      <PlanEndBanner />
      {feature && <FeatureSummary feature={feature} />}
      {feature && canHaveSavedData(feature) && (
        <SavedDataBanner feature={feature} />
      )}
      <QueryView query={catalog}>
        {({isBillingConnected}) => (
          <>
            {!isBillingConnected && (
              <Banner message="Plans can't be bought in the app yet. Ask whoever runs your Porchlight service to change yours." />
            )}
            <View role="radiogroup" aria-label="Plans" className="gap-3">
              {offers.map(offer => (
                <PlanCard
                  key={offer.id}
                  offer={offer}
                  isCurrent={isCurrent(offer.id)}
                  isSelected={offer === selectedOffer}
                  onPress={() => setSelectedId(offer.id)}
                />
              ))}
            </View>
            <Text variant="caption" className="text-center">
              SOS, crash check-in and storm warnings are always free.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
