// Package plan decides which gated features a user has.
package plan

import "slices"

// Tier is an individual plan.
type Tier string

// The tiers.
const (
	Free Tier = "free"
	Core Tier = "core"
	Plus Tier = "plus"
)

var ascendingTiers = []Tier{Free, Core, Plus}

func (t Tier) includes(other Tier) bool {
	return slices.Index(ascendingTiers, t) >= slices.Index(ascendingTiers, other)
}

// CirclePlan is a plan that covers every member of a circle.
type CirclePlan string

// The circle plans.
const (
	NoCirclePlan CirclePlan = "none"
	FamilyCore   CirclePlan = "family_core"
	FamilyPlus   CirclePlan = "family_plus"
)

var familyPlanTiers = map[CirclePlan]Tier{FamilyCore: Core, FamilyPlus: Plus}

func (p CirclePlan) includes(other CirclePlan) bool {
	return other == NoCirclePlan || (p != NoCirclePlan && familyPlanTiers[p].includes(familyPlanTiers[other]))
}

// Feature is a gated capability. Whatever has no Feature, SOS above all, is free.
type Feature string

// The features.
const (
	LocationSharing Feature = "location_sharing"
	Trackers        Feature = "trackers"
	MemberScores    Feature = "member_scores"
	Spots           Feature = "spots"
	LiveCameras     Feature = "live_cameras"
	Flights         Feature = "flights"
	Trips           Feature = "trips"
	Hikes           Feature = "hikes"
	Car             Feature = "car"
	Insights        Feature = "insights"
)

type gate struct {
	feature         Feature
	minTier         Tier
	needsFamilyPlan bool
}

// gates is the one feature table: the server enforces it, and the app reads it through the API.
var gates = []gate{
	{feature: LocationSharing, minTier: Core, needsFamilyPlan: true},
	{feature: Trackers, minTier: Core},
	{feature: MemberScores, minTier: Core},
	{feature: Spots, minTier: Core},
	{feature: LiveCameras, minTier: Core},
	{feature: Flights, minTier: Plus},
	{feature: Trips, minTier: Plus},
	{feature: Hikes, minTier: Plus},
	{feature: Car, minTier: Plus},
	{feature: Insights, minTier: Plus},
}

// Entitlement is a user's own tier together with their circle's plan or, without a circle, their own Family plan.
type Entitlement struct {
	Tier       Tier
	CirclePlan CirclePlan
}

// EffectiveTier returns the higher of the user's tier and the circle plan's.
func (e Entitlement) EffectiveTier() Tier {
	if familyTier, ok := familyPlanTiers[e.CirclePlan]; ok && familyTier.includes(e.Tier) {
		return familyTier
	}
	return e.Tier
}

// HasFeature reports whether the entitlement passes the gate of feature.
func (e Entitlement) HasFeature(feature Feature) bool {
	return slices.ContainsFunc(gates, func(candidate gate) bool {
		return candidate.feature == feature && e.passesGate(candidate)
	})
}

// ListFeatures returns every feature that the entitlement includes.
func (e Entitlement) ListFeatures() []Feature {
	var features []Feature
	for _, candidate := range gates {
		if e.passesGate(candidate) {
			features = append(features, candidate.feature)
		}
	}
	return features
}

func (e Entitlement) passesGate(candidate gate) bool {
	_, hasFamilyPlan := familyPlanTiers[e.CirclePlan]
	return e.EffectiveTier().includes(candidate.minTier) && (hasFamilyPlan || !candidate.needsFamilyPlan)
}
