openapi: 3.0.3
info:
  title: Rankline API
  version: 1.0.0
  description: |
    The contract between the Rankline app and its server. A day is a
    `YYYY-MM-DD` string in Google's reporting time zone, America/Los_Angeles.

    An operation times out after 15 seconds and accepts a body of 1 MiB, unless
    it sets `x-timeout-seconds` (0 for no timeout) or `x-max-body-bytes`.
security:
  - accessToken: []
    accountId: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers 200 once the migrations have run.
      security: []
      responses:
        '200':
          description: The server is ready.

  /auth/authorize:
    get:
      operationId: startAuthorization
      summary: Redirects the system browser to Google's consent page.
      security: []
      parameters:
        - name: state
          in: query
          required: true
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'required,max=512' }
        - name: code_challenge
          in: query
          required: true
          description: The S256 PKCE challenge.
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: len=43 }
        - name: scope
          in: query
          description: Space-separated scopes. The default is read-only access.
          schema: { type: string }
        - { name: login_hint, in: query, schema: { type: string } }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/callback:
    get:
      operationId: forwardAuthorization
      summary: Forwards Google's reply to the configured app address.
      security: []
      parameters:
        - { name: state, in: query, schema: { type: string } }
        - { name: code, in: query, schema: { type: string } }
        - { name: error, in: query, schema: { type: string } }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/exchange:
    post:
      operationId: exchangeCode
      summary: Exchanges an authorization code for tokens.
      description: |
        Links the device to the account if a Search Console scope was granted.
        Succeeds without PostgreSQL; `PUT /device/link` then creates the link.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExchangeRequest' }
      responses:
        '200':
          description: The account, its tokens and the granted scopes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInGrant' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/refresh:
    post:
      operationId: refreshAccessToken
      summary: Renews an access token.
      description: Only Google's `invalid_grant` gives 401 `reconnect_required`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: The new access token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenGrant' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/revoke:
    post:
      operationId: revokeGrant
      summary: Ends the account's grant at Google, on every device.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204':
          description: The grant is revoked, or was already.
        default: { $ref: '#/components/responses/Failure' }

  /device/link:
    put:
      operationId: renewDeviceLink
      summary: Creates the device-account link or restarts its 90-day expiry.
      security:
        - accessToken: []
          accountId: []
          deviceSecret: []
      responses:
        '204':
          description: The link exists.
        default: { $ref: '#/components/responses/Failure' }

  /device/links/{accountId}:
    delete:
      operationId: deleteDeviceLink
      summary: Deletes the link, and the account's rows with its last link.
      security:
        - deviceSecret: []
      parameters:
        - name: accountId
          in: path
          required: true
          schema: { type: string }
      responses:
        '204':
          description: The link no longer exists.
        default: { $ref: '#/components/responses/Failure' }

  /properties:
    get:
      operationId: listProperties
      summary: Lists the account's Search Console properties.
      responses:
        '200':
          description: The properties, sorted by siteUrl.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PropertyList' }
        default: { $ref: '#/components/responses/Failure' }

  /performance:
    post:
      operationId: getPerformance
      summary: Returns one page of a search performance report.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PerformanceRequest' }
      responses:
        '200':
          description: The requested rows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PerformanceReport' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      description: A Google access token that was issued to our OAuth client.
    accountId:
      type: apiKey
      in: header
      name: X-Account-Id
      description: The Google account id. It must equal the token's `sub`.
    deviceSecret:
      type: apiKey
      in: header
      name: X-Device-Secret
      description: The secret that `/auth/exchange` issued to this install.

  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    Redirect:
      description: A redirect.
      headers:
        Location:
          required: true
          schema: { type: string }

  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }

    ErrorCode:
      type: string
      description: |
        - `invalid_request` (400): a parameter is invalid; `message` names it.
        - `invalid_expression` (400): a filter is not a valid RE2 expression.
        - `url_outside_property` (400): the URL is not inside `siteUrl`.
        - `unsupported_property` (400): Google has no such data for this kind of property.
        - `sign_in_failed` (400): Google refused the authorization code.
        - `unauthenticated` (401): a credential is missing, expired or not ours.
        - `reconnect_required` (401): Google refused the refresh token.
        - `account_mismatch` (403): the token belongs to another account.
        - `scope_required` (403): the user must consent to a further scope.
        - `permission_denied` (403): the account lacks rights on the property.
        - `not_found` (404): the resource does not exist for this account.
        - `link_required` (409): call `PUT /device/link`, then repeat the request.
        - `payload_too_large` (413): the body exceeds the route's limit.
        - `quota_exceeded` (429): Google's quota is used up.
        - `inspection_limit_reached` (429): the property's daily inspections are used up.
        - `rate_limited` (429): this server's rate or load limit was reached.
        - `internal` (500): an unexpected fault, which the server has logged.
        - `google_unavailable` (502): Google failed, timed out or sent an incomplete reply.
        - `database_unavailable` (503): PostgreSQL is unreachable.
      enum:
        - invalid_request
        - invalid_expression
        - url_outside_property
        - unsupported_property
        - sign_in_failed
        - unauthenticated
        - reconnect_required
        - account_mismatch
        - scope_required
        - permission_denied
        - not_found
        - link_required
        - payload_too_large
        - quota_exceeded
        - inspection_limit_reached
        - rate_limited
        - internal
        - google_unavailable
        - database_unavailable

    ExchangeRequest:
      type: object
      required: [code, codeVerifier]
      properties:
        code:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        codeVerifier:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'min=43,max=128' }
        deviceSecret:
          type: string
          description: The install's secret. Without one, the server issues it.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,min=26,max=128' }
        expectedAccountId:
          type: string
          description: Consent by any other account gives `account_mismatch`.

    SignInGrant:
      type: object
      required: [accountId, email, accessToken, expiresIn, scopes, deviceSecret]
      properties:
        accountId: { type: string }
        email: { type: string }
        accessToken: { type: string }
        refreshToken: { type: string }
        expiresIn: { type: integer, description: Seconds. }
        scopes: { type: array, items: { type: string } }
        deviceSecret: { type: string }

    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }

    TokenGrant:
      type: object
      required: [accessToken, expiresIn, scopes]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        expiresIn: { type: integer, description: Seconds. }
        scopes: { type: array, items: { type: string } }

    PropertyList:
      type: object
      required: [properties]
      properties:
        properties:
          type: array
          items: { $ref: '#/components/schemas/PropertyEntry' }

    PropertyEntry:
      type: object
      required: [siteUrl, permissionLevel]
      properties:
        siteUrl:
          type: string
          description: Exactly as Google lists it.
        permissionLevel: { $ref: '#/components/schemas/PermissionLevel' }

    PermissionLevel:
      type: string
      enum: [owner, full, restricted, unverified]

    ReportPeriod:
      type: object
      description: Both days are included.
      required: [startDate, endDate]
      properties:
        startDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { validate: required }
        endDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { validate: required }

    SearchType:
      type: string
      enum: [web, image, video, news, discover]

    Dimension:
      type: string
      enum: [date, query, page, country, device]

    MetricName:
      type: string
      enum: [clicks, impressions, ctr, position]

    DimensionFilter:
      type: object
      required: [dimension, operator, expression]
      properties:
        dimension:
          type: string
          enum: [query, page, country, device]
        operator:
          type: string
          enum:
            - equals
            - notEquals
            - contains
            - notContains
            - includingRegex
            - excludingRegex
        expression: { type: string }

    RowSort:
      type: object
      required: [metric, direction]
      properties:
        metric: { $ref: '#/components/schemas/MetricName' }
        direction: { type: string, enum: [ascending, descending] }

    PerformanceRequest:
      type: object
      required: [siteUrl, range, dimensions]
      properties:
        siteUrl: { type: string }
        range: { $ref: '#/components/schemas/ReportPeriod' }
        compareRange: { $ref: '#/components/schemas/ReportPeriod' }
        dimensions:
          type: array
          items: { $ref: '#/components/schemas/Dimension' }
        filters:
          type: array
          items: { $ref: '#/components/schemas/DimensionFilter' }
        searchType: { $ref: '#/components/schemas/SearchType' }
        sort: { $ref: '#/components/schemas/RowSort' }
        rowLimit:
          type: integer
          minimum: 1
          maximum: 25000
          description: The default is 1000.
        offset: { type: integer, minimum: 0 }

    Metrics:
      type: object
      required: [clicks, impressions, ctr, position]
      properties:
        clicks: { type: integer }
        impressions: { type: integer }
        ctr:
          type: number
          format: double
          nullable: true
          description: From 0 to 1; null when impressions is 0.
        position:
          type: number
          format: double
          nullable: true
          description: Null when impressions is 0, and for Discover.

    PerformanceRow:
      type: object
      description: The fields of `Metrics`, and a key for each requested dimension.
      required: [clicks, impressions, ctr, position]
      properties:
        date: { type: string, format: date }
        query: { type: string }
        page: { type: string }
        country: { type: string, description: Lower-case ISO alpha-3. }
        device: { type: string, description: 'DESKTOP, MOBILE or TABLET.' }
        clicks: { type: integer }
        impressions: { type: integer }
        ctr: { type: number, format: double, nullable: true }
        position: { type: number, format: double, nullable: true }
        comparison: { $ref: '#/components/schemas/Metrics' }

    PerformanceReport:
      type: object
      required: [rows, hasMore, isTruncated]
      properties:
        rows:
          type: array
          description: |
            By date: oldest first. Otherwise in the order of `sort`, by default
            clicks and then impressions, descending. With `compareRange`, a row
            that is absent from that period has a zero `comparison`, or none if
            that period's rows were truncated.
          items: { $ref: '#/components/schemas/PerformanceRow' }
        hasMore: { type: boolean }
        isTruncated:
          type: boolean
          description: Google has more rows than the server reads.
        latestFinalDate:
          type: string
          format: date
          description: |
            Set for an unfiltered report by date that has data. Rows after this
            day are still being counted.
