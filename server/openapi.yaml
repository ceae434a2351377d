openapi: 3.1.0
info:
  title: Alcove API
  version: 1.0.0
  description: The contract between the Alcove app and its server. docs/api.md has the rules that a schema cannot express.
servers:
  - url: /
paths:
  /restrooms:
    get:
      operationId: getRestrooms
      summary: Every restroom in the given geohash cells
      parameters:
        - name: geohash
          in: query
          required: true
          style: form
          explode: true
          schema:
            type: array
            minItems: 1
            maxItems: 64
            items: {type: string, pattern: '^[0-9b-hjkmnp-z]{5,12}$'}
      responses:
        '200':
          description: The complete list, with an ETag.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [restrooms]
                properties:
                  restrooms:
                    type: array
                    items: {$ref: '#/components/schemas/Restroom'}
        '304': {description: The ETag in If-None-Match is current.}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: addRestroom
      summary: Add a restroom, whose id is the request's id
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AddRestroomRequest'}
      responses:
        '201': {$ref: '#/components/responses/ContributionAccepted'}
        '200': {$ref: '#/components/responses/ContributionRepeated'}
        default: {$ref: '#/components/responses/Problem'}
  /confirmations:
    post:
      operationId: addConfirmation
      summary: Vote on a restroom's attributes
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ConfirmationRequest'}
      responses:
        '201': {$ref: '#/components/responses/ContributionAccepted'}
        '200': {$ref: '#/components/responses/ContributionRepeated'}
        default: {$ref: '#/components/responses/Problem'}
  /restrooms/{id}/closed-reports:
    post:
      operationId: addClosedReport
      summary: Report a restroom as closed or incorrect
      parameters:
        - $ref: '#/components/parameters/RestroomId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ClosedReportRequest'}
      responses:
        '201': {$ref: '#/components/responses/ContributionAccepted'}
        '200': {$ref: '#/components/responses/ContributionRepeated'}
        default: {$ref: '#/components/responses/Problem'}
  /restrooms/{id}/hours:
    put:
      operationId: editHours
      summary: Replace a restroom's opening hours (subscribers only)
      parameters:
        - $ref: '#/components/parameters/RestroomId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HoursRequest'}
      responses:
        '200': {$ref: '#/components/responses/ContributionAccepted'}
        default: {$ref: '#/components/responses/Problem'}
  /search:
    get:
      operationId: searchPlaces
      summary: Find places by name or postal code
      parameters:
        - name: q
          in: query
          required: true
          allowReserved: true
          schema:
            type: string
            minLength: 2
            maxLength: 100
            pattern: '^[^\u0000]*$'
        - name: geohash
          in: query
          description: The cell at the centre of the map. Places near it rank first.
          schema: {$ref: '#/components/schemas/GeohashCell'}
      responses:
        '200':
          description: The best matches first.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [places]
                properties:
                  places:
                    type: array
                    maxItems: 20
                    items: {$ref: '#/components/schemas/Place'}
        default: {$ref: '#/components/responses/Problem'}
  /route:
    post:
      operationId: getRoutes
      summary: Route to the fastest of up to 20 destinations
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RouteRequest'}
      responses:
        '200':
          description: One route for each variant that has one.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [routes]
                properties:
                  routes:
                    type: array
                    items: {$ref: '#/components/schemas/Route'}
        default: {$ref: '#/components/responses/Problem'}
  /entitlements/verify:
    post:
      operationId: verifyEntitlement
      summary: Verify a store receipt and link the purchase to an install
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EntitlementRequest'}
      responses:
        '200':
          description: The receipt is authentic. An expired or refunded purchase has active false.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Entitlement'}
        default: {$ref: '#/components/responses/Problem'}
  /regions:
    get:
      operationId: getRegion
      summary: The restrooms and the tile list of an offline region
      parameters:
        - name: geohash
          in: query
          required: true
          style: form
          explode: true
          schema:
            type: array
            minItems: 1
            maxItems: 64
            items: {$ref: '#/components/schemas/GeohashCell'}
      responses:
        '200':
          description: The region.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Region'}
        default: {$ref: '#/components/responses/Problem'}
  /tiles/{style}/{z}/{x}/{y}.png:
    get:
      operationId: getTile
      summary: A basemap tile in the XYZ scheme
      parameters:
        - name: style
          in: path
          required: true
          schema: {$ref: '#/components/schemas/TileStyle'}
        - name: z
          in: path
          required: true
          schema: {type: integer, minimum: 0, maximum: 19}
        - name: x
          in: path
          required: true
          schema: {type: integer, minimum: 0, maximum: 524287}
        - name: y
          in: path
          required: true
          schema: {type: integer, minimum: 0, maximum: 524287}
      responses:
        '200':
          description: A 512 px PNG.
          content:
            image/png: {}
        '304': {description: The ETag in If-None-Match is current.}
        default: {$ref: '#/components/responses/Problem'}
  /sources:
    get:
      operationId: getSources
      summary: The imported data sources, for the credits screen
      responses:
        '200':
          description: The sources.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [sources]
                properties:
                  sources:
                    type: array
                    items: {$ref: '#/components/schemas/DataSource'}
        default: {$ref: '#/components/responses/Problem'}
  /health:
    get:
      operationId: getHealth
      summary: Whether the server can reach its database
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status: {type: string, enum: [ok]}
        default: {$ref: '#/components/responses/Problem'}
components:
  parameters:
    RestroomId:
      name: id
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Uuid'}
  responses:
    ContributionAccepted:
      description: The restroom with the contribution applied.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/RestroomResponse'}
    ContributionRepeated:
      description: This id was already accepted. Nothing changed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/RestroomResponse'}
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
  schemas:
    Uuid:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    GeohashCell:
      type: string
      pattern: '^[0-9b-hjkmnp-z]{5}$'
    Latitude: {type: number, minimum: -90, maximum: 90}
    Longitude: {type: number, minimum: -180, maximum: 180}
    Coordinates:
      type: object
      additionalProperties: false
      required: [lat, lng]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    Attribute:
      type: string
      enum:
        [
          singleOccupancy,
          enclosedSink,
          wheelchair,
          secureLock,
          flatChangingSpace,
          flatThreshold,
          shower,
          adultChangingTable,
          universalChangingTable,
          powerChair,
          truckParking,
        ]
    RoomType:
      type: string
      enum: [single, family, accessible, multi, unknown]
    KeyScheme:
      type: string
      enum: [none, MLAK, RADAR, Eurokey]
    KeyScope:
      type: string
      enum: [facility, accessibleRoom]
    SourceType:
      type: string
      enum: [import, publicTyped, community]
    AccessType:
      type: string
      enum: [public, customersOnly, staffKeyRequired, unknown]
    Answer:
      type: string
      enum: ['yes', 'no', unsure]
    ClosedReportReason:
      type: string
      enum: [closed, removed, wrongPosition, wrongDetails, duplicate]
    AttributeTally:
      type: object
      additionalProperties: false
      required:
        [attribute, yesWeight, noWeight, yesCount, noCount, lastConfirmedAt]
      properties:
        attribute: {$ref: '#/components/schemas/Attribute'}
        yesWeight: {type: integer, minimum: 0}
        noWeight: {type: integer, minimum: 0}
        yesCount: {type: integer, minimum: 0}
        noCount: {type: integer, minimum: 0}
        lastConfirmedAt:
          type: string
          format: date-time
          description: The start of the UTC day of the latest yes or no vote.
    ListedAttributes:
      type: object
      description: What a source or the person who added the restroom states. A missing key is unknown.
      additionalProperties: false
      properties:
        singleOccupancy: {type: boolean}
        enclosedSink: {type: boolean}
        wheelchair: {type: boolean}
        secureLock: {type: boolean}
        flatChangingSpace: {type: boolean}
        flatThreshold: {type: boolean}
        shower: {type: boolean}
        adultChangingTable: {type: boolean}
        universalChangingTable: {type: boolean}
        powerChair: {type: boolean}
        truckParking: {type: boolean}
    Answers:
      type: object
      description: A missing key is unsure. Single occupancy is answered in singleOcc.
      additionalProperties: false
      properties:
        enclosedSink: {$ref: '#/components/schemas/Answer'}
        wheelchair: {$ref: '#/components/schemas/Answer'}
        secureLock: {$ref: '#/components/schemas/Answer'}
        flatChangingSpace: {$ref: '#/components/schemas/Answer'}
        flatThreshold: {$ref: '#/components/schemas/Answer'}
        shower: {$ref: '#/components/schemas/Answer'}
        adultChangingTable: {$ref: '#/components/schemas/Answer'}
        universalChangingTable: {$ref: '#/components/schemas/Answer'}
        powerChair: {$ref: '#/components/schemas/Answer'}
        truckParking: {$ref: '#/components/schemas/Answer'}
    HoursRange:
      type: object
      additionalProperties: false
      required: [day, open, close, overnight]
      properties:
        day: {type: integer, minimum: 0, maximum: 6, description: 0 is Sunday.}
        open: {type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'}
        close:
          type: string
          pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$'
        overnight:
          type: boolean
          description: Whether close is a time on the next day.
    WeeklyHours:
      type: object
      additionalProperties: false
      required: [hoursType, days, editedAt]
      properties:
        hoursType: {type: string, enum: [weekly]}
        days:
          type: array
          items: {$ref: '#/components/schemas/HoursRange'}
        editedAt:
          type: [string, 'null']
          format: date-time
          description: The start of the UTC day of the community edit, or null for a source's hours.
    DaylightHours:
      type: object
      additionalProperties: false
      required: [hoursType]
      properties:
        hoursType: {type: string, enum: [daylight]}
    Hours:
      oneOf:
        - $ref: '#/components/schemas/WeeklyHours'
        - $ref: '#/components/schemas/DaylightHours'
    Restroom:
      type: object
      additionalProperties: false
      required:
        [
          id,
          lat,
          lng,
          geohash,
          countryCode,
          timeZone,
          name,
          roomType,
          sourceType,
          sourceName,
          keyScheme,
          keyScope,
          afterHoursKeyScheme,
          accessType,
          hasFee,
          hours,
          hoursNote,
          entranceInstructions,
          listedAttributes,
          tallies,
          singleOccConfirmed,
          closedReports,
          reportedClosedUntil,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        geohash: {type: string}
        countryCode: {type: string, description: ISO 3166-1 alpha-2.}
        timeZone: {type: string, description: IANA name.}
        name: {type: [string, 'null']}
        roomType: {$ref: '#/components/schemas/RoomType'}
        sourceType: {$ref: '#/components/schemas/SourceType'}
        sourceName:
          type: [string, 'null']
          description: The public sources that list the restroom, separated by commas.
        keyScheme: {$ref: '#/components/schemas/KeyScheme'}
        keyScope: {$ref: '#/components/schemas/KeyScope'}
        afterHoursKeyScheme: {$ref: '#/components/schemas/KeyScheme'}
        accessType: {$ref: '#/components/schemas/AccessType'}
        hasFee: {type: [boolean, 'null']}
        hours:
          oneOf:
            - $ref: '#/components/schemas/Hours'
            - type: 'null'
        hoursNote: {type: [string, 'null']}
        entranceInstructions: {type: [string, 'null']}
        listedAttributes: {$ref: '#/components/schemas/ListedAttributes'}
        tallies:
          type: array
          description: Only attributes that have votes.
          items: {$ref: '#/components/schemas/AttributeTally'}
        singleOccConfirmed: {type: boolean}
        closedReports:
          type: integer
          minimum: 0
          description: Installs that reported closed or removed in the last 30 days.
        reportedClosedUntil:
          type: [string, 'null']
          format: date-time
          description: When the reported-closed banner ends.
        createdAt: {type: string, format: date-time}
    RestroomResponse:
      type: object
      additionalProperties: false
      required: [restroom]
      properties:
        restroom: {$ref: '#/components/schemas/Restroom'}
    AddRestroomRequest:
      type: object
      additionalProperties: false
      required:
        [id, installId, lat, lng, name, roomType, keyScheme, listedAttributes]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        installId: {$ref: '#/components/schemas/Uuid'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        name:
          type: string
          description: 2 to 80 characters after trimming.
        roomType: {$ref: '#/components/schemas/RoomType'}
        keyScheme: {$ref: '#/components/schemas/KeyScheme'}
        listedAttributes: {$ref: '#/components/schemas/ListedAttributes'}
        entranceInstructions: {type: string, maxLength: 500}
    ConfirmationRequest:
      type: object
      additionalProperties: false
      required: [id, installId, restroomId, singleOcc, answers]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        installId: {$ref: '#/components/schemas/Uuid'}
        restroomId: {$ref: '#/components/schemas/Uuid'}
        singleOcc: {$ref: '#/components/schemas/Answer'}
        answers: {$ref: '#/components/schemas/Answers'}
    ClosedReportRequest:
      type: object
      additionalProperties: false
      required: [id, installId, reason]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        installId: {$ref: '#/components/schemas/Uuid'}
        reason: {$ref: '#/components/schemas/ClosedReportReason'}
    HoursRequest:
      type: object
      additionalProperties: false
      required: [id, installId, days]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        installId: {$ref: '#/components/schemas/Uuid'}
        days:
          type: array
          maxItems: 42
          items: {$ref: '#/components/schemas/HoursRange'}
    PlaceType:
      type: string
      enum: [city, town, suburb, postalCode, street, station, park, landmark]
    Place:
      type: object
      additionalProperties: false
      required: [id, name, placeType, description, countryCode, lat, lng]
      properties:
        id: {type: string}
        name: {type: string}
        placeType: {$ref: '#/components/schemas/PlaceType'}
        description:
          type: string
          description: The surrounding locality and state. Empty when unknown.
        countryCode: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    TravelMode:
      type: string
      enum: [walking, driving]
    RouteVariant:
      type: string
      enum: [fastest, stepFree]
    Maneuver:
      type: string
      enum:
        [
          depart,
          arrive,
          straight,
          slightLeft,
          left,
          sharpLeft,
          slightRight,
          right,
          sharpRight,
          uTurn,
          merge,
          roundabout,
          steps,
          escalator,
          elevator,
          ferry,
        ]
    RouteRequest:
      type: object
      additionalProperties: false
      required: [origin, destinations, mode]
      properties:
        origin: {$ref: '#/components/schemas/Coordinates'}
        destinations:
          type: array
          minItems: 1
          maxItems: 20
          items: {$ref: '#/components/schemas/Coordinates'}
        mode: {$ref: '#/components/schemas/TravelMode'}
        language: {type: string, enum: [en, fr, es]}
    RouteStep:
      type: object
      additionalProperties: false
      required: [maneuver, instruction, distanceMeters, polylineIndex]
      properties:
        maneuver: {$ref: '#/components/schemas/Maneuver'}
        instruction: {type: string}
        distanceMeters: {type: number, minimum: 0}
        polylineIndex:
          type: integer
          minimum: 0
          description: The polyline point at which the maneuver happens.
    Route:
      type: object
      additionalProperties: false
      required:
        [
          variant,
          destinationIndex,
          destinationDurationsSeconds,
          distanceMeters,
          durationSeconds,
          polyline,
          steps,
        ]
      properties:
        variant: {$ref: '#/components/schemas/RouteVariant'}
        destinationIndex: {type: integer, minimum: 0}
        destinationDurationsSeconds:
          type: array
          description: One entry for each requested destination, null where it is unreachable.
          items: {type: [number, 'null']}
        distanceMeters: {type: number, minimum: 0}
        durationSeconds: {type: number, minimum: 0}
        polyline: {type: string, description: Encoded with precision 6.}
        steps:
          type: array
          items: {$ref: '#/components/schemas/RouteStep'}
    Plan:
      type: string
      enum: [monthly, yearly]
    Store:
      type: string
      enum: [appStore, playStore]
    EntitlementRequest:
      type: object
      additionalProperties: false
      required: [installId, store, receipt]
      properties:
        installId: {$ref: '#/components/schemas/Uuid'}
        store: {$ref: '#/components/schemas/Store'}
        receipt:
          type: string
          minLength: 1
          description: The StoreKit 2 transaction JWS, or the Google Play purchase token.
    Entitlement:
      type: object
      additionalProperties: false
      required: [active, plan, expiresAt]
      properties:
        active: {type: boolean}
        plan: {$ref: '#/components/schemas/Plan'}
        expiresAt: {type: string, format: date-time}
    TileStyle:
      type: string
      enum: [light, dark, neutral]
    TileCoordinate:
      type: object
      additionalProperties: false
      required: [z, x, y]
      properties:
        z: {type: integer}
        x: {type: integer}
        y: {type: integer}
    Region:
      type: object
      additionalProperties: false
      required: [name, estimatedBytes, restrooms, tiles]
      properties:
        name:
          type: [string, 'null']
          description: The nearest named place, or null when none is known.
        estimatedBytes: {type: integer, minimum: 0}
        restrooms:
          type: array
          items: {$ref: '#/components/schemas/Restroom'}
        tiles:
          type: array
          maxItems: 2500
          items: {$ref: '#/components/schemas/TileCoordinate'}
    DataSource:
      type: object
      additionalProperties: false
      required: [name, attribution, disclaimer, url, importedAt]
      properties:
        name: {type: string}
        attribution: {type: string}
        disclaimer:
          type: [string, 'null']
          description: A notice that the source's terms require users to see.
        url: {type: [string, 'null']}
        importedAt: {type: string, format: date-time}
    ProblemCode:
      type: string
      enum:
        [
          invalid_request,
          subscription_required,
          not_found,
          duplicate_restroom,
          confirmation_cooldown_active,
          payload_too_large,
          unsupported_country,
          invalid_hours,
          invalid_receipt,
          no_route,
          rate_limited,
          internal_error,
          service_unavailable,
        ]
    Problem:
      type: object
      additionalProperties: false
      required: [status, title, detail, code]
      properties:
        status: {type: integer}
        title: {type: string}
        detail:
          {
            type: string,
            description: For developers. The app shows its translation of code.,
          }
        code: {$ref: '#/components/schemas/ProblemCode'}
        restroom:
          $ref: '#/components/schemas/Restroom'
          description: With duplicate_restroom, the existing restroom.
        nextAllowedAt:
          type: string
          format: date-time
          description: With confirmation_cooldown_active.
