import type {Feature, PlanCatalog} from '@/api/generated';

const CORE_FEATURES: Feature[] = [
  'trackers',
  'member_scores',
  'spots',
  'live_cameras',
];
const PLUS_FEATURES: Feature[] = [
  ...CORE_FEATURES,
  'flights',
  'trips',
  'hikes',
  'car',
  'insights',
];

/** A response to `GET /plans`. */
export const PLAN_CATALOG: PlanCatalog = {
  isBillingConnected: true,
  plans: [
    {id: 'free', isFamily: false, features: []},
    {
      id: 'core',
      isFamily: false,
      features: CORE_FEATURES,
      monthlyPrice: '$3.99',
    },
    {
      id: 'plus',
      isFamily: false,
      features: PLUS_FEATURES,
      monthlyPrice: '$7.99',
    },
    {
      id: 'family_core',
      isFamily: true,
      features: ['location_sharing', ...CORE_FEATURES],
      monthlyPrice: '$9.99',
    },
    {
      id: 'family_plus',
      isFamily: true,
      features: ['location_sharing', ...PLUS_FEATURES],
      monthlyPrice: '$14.99',
    },
  ],
};
