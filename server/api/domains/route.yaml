paths:
  /routes:
    post:
      operationId: planRoutes
      summary: Plans the Fastest, Safe and Safest routes. Stores nothing.
      description: >-
        A request that cannot be routed gets 422 with the code `no_map_data`,
        `no_road_connection`, `roads_closed` or `same_start_and_end`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RouteRequest'}
      responses:
        '200':
          description: The three routes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RoutePlan'}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    RouteRequest:
      type: object
      required: [originLat, originLng, destLat, destLng]
      properties:
        originLat: {$ref: '#/components/schemas/Latitude'}
        originLng: {$ref: '#/components/schemas/Longitude'}
        destLat: {$ref: '#/components/schemas/Latitude'}
        destLng: {$ref: '#/components/schemas/Longitude'}
        departAt: {type: string, format: date-time, description: Default now.}
        heading: {$ref: '#/components/schemas/RouteHeading'}
        ignoresCrime: {$ref: '#/components/schemas/RouteIgnoresCrime'}
    RouteHeading:
      description: The direction of a moving car, in degrees clockwise from north.
      type: number
      format: double
      minimum: 0
      maximum: 360
    RouteIgnoresCrime:
      description: Makes all three routes the fastest one, as an evacuation needs.
      type: boolean
    RoutePlan:
      type: object
      required: [routes, sources]
      properties:
        routes:
          description: Fastest, Safe and Safest, in that order.
          type: array
          items: {$ref: '#/components/schemas/Route'}
        sources: {$ref: '#/components/schemas/RouteSources'}
    RouteSources:
      description: The state of each source of the segments' conditions when they were planned.
      type: object
      required: [weather, alerts, closures, cameras]
      properties:
        weather: {$ref: '#/components/schemas/FeedStatus'}
        alerts: {$ref: '#/components/schemas/FeedStatus'}
        closures: {$ref: '#/components/schemas/FeedStatus'}
        cameras: {$ref: '#/components/schemas/FeedStatus'}
    RouteKind:
      type: string
      enum: [fastest, safe, safest]
    Route:
      type: object
      required:
        - kind
        - polyline
        - distanceM
        - etaS
        - safetyScore
        - exposureReductionPercent
        - crimeCoveragePercent
        - laneClosureCount
        - steps
        - segments
      properties:
        id: {type: string, format: uuid, description: Only on a trip's routes.}
        kind: {$ref: '#/components/schemas/RouteKind'}
        sameAs: {$ref: '#/components/schemas/RouteKind'}
        polyline:
          description: Google's encoded polyline format, with five decimals.
          type: string
        distanceM: {type: integer}
        etaS: {type: integer, description: In typical traffic.}
        safetyScore:
          description: 10 is safest. Null if crime data covers under half of the drive.
          type: integer
          minimum: 1
          maximum: 10
          nullable: true
        exposureReductionPercent:
          description: How much less exposure to crime the route has than Fastest.
          type: integer
        crimeCoveragePercent:
          description: The share of the drive's time on roads with crime data.
          type: integer
        laneClosureCount: {type: integer}
        steps:
          type: array
          items: {$ref: '#/components/schemas/RouteStep'}
        segments:
          type: array
          items: {$ref: '#/components/schemas/RouteSegment'}
    RouteManeuver:
      type: string
      enum:
        - depart
        - straight
        - slight_left
        - slight_right
        - left
        - right
        - sharp_left
        - sharp_right
        - keep_left
        - keep_right
        - exit_left
        - exit_right
        - merge
        - u_turn
        - roundabout
        - arrive
    RouteStep:
      description: A maneuver, startM meters and startS seconds into the route.
      type: object
      required: [maneuver, instruction, streetName, lat, lng, startM, startS]
      properties:
        maneuver: {$ref: '#/components/schemas/RouteManeuver'}
        instruction: {type: string, example: Turn left onto Main Street}
        streetName: {type: string, description: Empty for an unnamed road.}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        startM: {type: integer}
        startS: {type: integer}
    RouteSegment:
      description: A part of the route, with the conditions expected when the car reaches it.
      type: object
      required:
        [
          startS,
          startM,
          streetName,
          weather,
          temperatureC,
          closures,
          alerts,
          cameras,
        ]
      properties:
        startS: {type: integer}
        startM: {type: integer}
        streetName: {type: string}
        weather: {type: string, nullable: true, example: Light rain}
        temperatureC: {type: number, format: double, nullable: true}
        closures:
          type: array
          items: {type: string}
        alerts:
          type: array
          items: {type: string, example: Flash Flood Warning}
        cameras:
          type: array
          items: {$ref: '#/components/schemas/RoadCamera'}
