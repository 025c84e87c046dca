paths:
  /storms:
    get:
      operationId: getStorms
      summary: Returns the hazards near the caller, their Home and the members whom they may see.
      responses:
        '200':
          description: The caller's report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StormReport'}
        default: {$ref: '#/components/responses/Failure'}
  /storms/evacuation-destination:
    get:
      operationId: getEvacuationDestination
      summary: Returns where "Route out" leads from a position.
      parameters:
        - name: lat
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lng
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Longitude'}
      responses:
        '200':
          description: The destination, or the reason why there is none.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EvacuationResult'}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [storms]
    StormReport:
      type: object
      required: [updatedAt, feeds, features, unknownMemberIds, shelters]
      properties:
        updatedAt:
          description: >-
            The last read of the alerts, or of the cyclones if that is stale and older. Null while
            neither feed has data, in which case an empty `features` does not mean "no storms".
          type: string
          format: date-time
          nullable: true
        feeds: {$ref: '#/components/schemas/StormFeeds'}
        features:
          description: Twenty at most. Threats to Home or a member come first, then the most urgent.
          type: array
          items: {$ref: '#/components/schemas/StormFeature'}
        unknownMemberIds:
          description: Members, the caller included, whose position is hidden, paused, stale or missing.
          type: array
          items: {type: string, format: uuid}
        home: {$ref: '#/components/schemas/StormHome'}
        origin: {$ref: '#/components/schemas/Coordinate'}
        shelters:
          description: >-
            The five nearest within 160 km of `origin`, which is the caller's fresh position or
            else their Home.
          type: array
          items: {$ref: '#/components/schemas/OpenShelter'}
    StormFeeds:
      type: object
      required: [alerts, cyclones, shelters]
      properties:
        alerts: {$ref: '#/components/schemas/FeedStatus'}
        cyclones: {$ref: '#/components/schemas/FeedStatus'}
        shelters: {$ref: '#/components/schemas/FeedStatus'}
    StormHome:
      type: object
      required: [lat, lng, evacuationZone, hasZoneData]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        evacuationZone: {type: string, nullable: true, example: A}
        hasZoneData:
          description: False if no imported zones surround Home, so that its zone is unknown.
          type: boolean
    StormFeature:
      type: object
      required:
        [
          id,
          kind,
          level,
          severity,
          name,
          advice,
          instruction,
          requiresShelterNow,
          isAlarm,
          issuedBy,
          startsAt,
          expires,
          geometry,
          track,
          coversHome,
          timeToHomeS,
          homeArrivalAt,
          memberIdsInPath,
        ]
      properties:
        id: {type: string, description: Stable across updates.}
        kind: {type: string, enum: [cone, warning]}
        level: {type: string, enum: [advisory, watch, forecast, warning]}
        severity: {type: string, enum: [minor, moderate, severe, extreme]}
        name: {type: string, example: Tornado Warning}
        advice: {type: string, description: 'What to do, in one line.'}
        instruction:
          {type: string, description: The publisher's text. Can be empty.}
        requiresShelterNow:
          description: Driving away is more dangerous than staying indoors.
          type: boolean
        isAlarm:
          description: Its notification sounds as an alarm.
          type: boolean
        issuedBy: {type: string}
        startsAt: {type: string, format: date-time}
        expires: {type: string, format: date-time}
        geometry: {$ref: '#/components/schemas/StormGeometry'}
        track:
          description: The last observed position, then predicted ones. Empty without motion data.
          type: array
          items: {$ref: '#/components/schemas/StormTrackPoint'}
        headingDeg:
          description: The direction toward which the storm moves.
          type: number
          format: double
        speedMps: {type: number, format: double}
        maxWindMps: {type: number, format: double}
        coversHome: {type: boolean}
        timeToHomeS:
          description: Null if Home is outside, the motion is unknown or the storm has passed.
          type: integer
          nullable: true
        homeArrivalAt:
          description: The end of `timeToHomeS`, which stays correct in a cached report.
          type: string
          format: date-time
          nullable: true
        memberIdsInPath:
          description: Visible members, the caller included, last located inside within 24 hours.
          type: array
          items: {type: string, format: uuid}
    StormGeometry:
      description: >-
        GeoJSON, simplified for drawing and split at the antimeridian. It is empty for a cyclone
        without a cone, and holds only the nearby zones of an alert without a polygon.
      type: object
      required: [type, coordinates]
      properties:
        type: {type: string, enum: [MultiPolygon]}
        coordinates:
          x-go-type: orb.MultiPolygon
          x-go-type-import: {path: github.com/paulmach/orb}
          type: array
          items:
            type: array
            items:
              type: array
              items: {type: array, items: {type: number, format: double}}
    StormTrackPoint:
      type: object
      required: [lat, lng, at]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        at: {type: string, format: date-time}
    OpenShelter:
      description: A false amenity means "not confirmed".
      type: object
      required:
        [
          id,
          name,
          address,
          lat,
          lng,
          distanceM,
          allowsPets,
          isWheelchairAccessible,
        ]
      properties:
        id: {type: string}
        name: {type: string}
        address: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        distanceM: {type: integer}
        allowsPets: {type: boolean}
        isWheelchairAccessible: {type: boolean}
    EvacuationResult:
      type: object
      required: [outcome]
      properties:
        outcome:
          description: >-
            `shelter`: the nearest routable open shelter outside the evacuation zones. The others
            apply without such a shelter. `road`: the nearest road outside the zones. `no_road`:
            the imported roads have none. `outside_zones`: the position is outside already.
            `no_zone_data`: no zones are imported there. `no_map_data`: no roads are imported there.
          type: string
          enum:
            [shelter, road, no_road, outside_zones, no_zone_data, no_map_data]
        destination: {$ref: '#/components/schemas/Coordinate'}
        shelterName: {type: string}
