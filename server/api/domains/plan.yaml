paths:
  /plans:
    get:
      operationId: listPlans
      summary: Lists the plans with their features and prices.
      responses:
        '200':
          description: The individual plans, then the Family plans, each by ascending tier.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanCatalog'}
        default: {$ref: '#/components/responses/Failure'}
  /plans/purchase:
    post:
      operationId: purchasePlan
      summary: Replaces the caller's plan through the billing provider.
      description: >-
        `free` cancels. Only a circle's owner may buy a Family plan. Without a provider the
        response is 409 with the code `billing_not_connected`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlanPurchase'}
      responses:
        '204': {description: The plan is in effect.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [plans]
    PlanId: {type: string, enum: [free, core, plus, family_core, family_plus]}
    Tier: {type: string, enum: [free, core, plus]}
    CirclePlan: {type: string, enum: [none, family_core, family_plus]}
    Feature:
      type: string
      enum:
        - location_sharing
        - trackers
        - member_scores
        - spots
        - live_cameras
        - flights
        - trips
        - hikes
        - car
        - insights
    PlanCatalog:
      type: object
      required: [isBillingConnected, plans]
      properties:
        isBillingConnected: {type: boolean}
        plans:
          type: array
          items: {$ref: '#/components/schemas/PlanOffer'}
    PlanOffer:
      type: object
      required: [id, isFamily, features]
      properties:
        id: {$ref: '#/components/schemas/PlanId'}
        isFamily: {type: boolean}
        features:
          type: array
          items: {$ref: '#/components/schemas/Feature'}
        monthlyPrice:
          description: As formatted by the billing provider. Absent without one.
          type: string
    PlanPurchase:
      type: object
      required: [planId]
      properties:
        planId: {$ref: '#/components/schemas/PlanId'}
