import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';

import type {Feature, PlanId, PlanOffer} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import {FEATURE_TEXTS, PLAN_NAMES} from '@/constants/plans';
import {formatList} from '@/domain/formatText';
import {useCircleMembers} from '@/hooks/useCircle';
import {useConfirm} from '@/modals/ConfirmProvider';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

interface Props {
  offer: PlanOffer;
  heldPlanId: PlanId;
  lostFeatures: Feature[];
}

/** Buys `offer`, or explains why this user cannot. */
export default function PurchaseButton({
  offer,
  heldPlanId,
  lostFeatures,
}: Props) {
  const {api, queryClient, userId} = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const owner = useCircleMembers().find(member => member.role === 'owner');
  const planName = PLAN_NAMES[offer.id];
  const purchase = useMutation({
    mutationFn: () => api.post('/plans/purchase', {body: {planId: offer.id}}),
    onSuccess: () => {
      showToast(`You're on ${planName}.`);
      return refetchResource(queryClient);
    },
  });

  async function startPurchase() {
    const lostNames = lostFeatures.map(feature => FEATURE_TEXTS[feature].name);
    const isConfirmed =
      lostNames.length === 0 ||
      (await confirm({
        title: `End ${PLAN_NAMES[heldPlanId]}?`,
        message: `${planName} doesn't include ${formatList(lostNames)}. Everything you saved is kept in case you come back.`,
        confirmLabel: `End ${PLAN_NAMES[heldPlanId]}`,
        cancelLabel: 'Keep my plan',
        isDestructive: true,
      }));
    if (isConfirmed) {
      purchase.mutate();
    }
  }

  if (offer.id === heldPlanId) {
    return null;
  }
  if (offer.isFamily && owner?.userId !== userId) {
    return owner ? (
      <Banner
        message={`${owner.displayName} owns your circle and chooses its Family plan.`}
      />
    ) : (
      <Button
        label="Create a circle first"
        onPress={() => navigation.navigate('CreateCircle')}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={purchase.error} />
      <Button
        label={
          offer.monthlyPrice
            ? `Get ${planName} · ${offer.monthlyPrice}/mo`
            : `Switch to ${planName}`
        }
        isLoading={purchase.isPending}
        onPress={startPurchase}
      />
    </>
  );
}
