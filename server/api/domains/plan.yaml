components:
  schemas:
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
