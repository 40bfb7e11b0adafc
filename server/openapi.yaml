openapi: 3.0.3
info:
  title: Rankline API
  version: 1.0.0
  description: |
    The contract between the Rankline app and its server. A day is a
    `YYYY-MM-DD` string in Google's reporting time zone, America/Los_Angeles.

    An operation times out after 15 seconds and accepts a body of 1 MiB, unless
    it sets `x-timeout-seconds` (0 for no timeout) or `x-max-body-bytes`. The
    request header `X-Timeout-Ms` can shorten the timeout.
security:
  - accessToken: []
    accountId: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers 200 once the server has started, also without PostgreSQL.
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
      description: |
        Days that Google is still counting are included. A report by date is
        never cached, and ignores `topRowCount`, `search` and `sort`. The rows
        of any other report are cached for 15 minutes, up to 100,000 a period.
      x-timeout-seconds: 60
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

  /performance/movers:
    post:
      operationId: findMovers
      summary: Lists the queries or pages that rose and fell between two periods.
      description: |
        By position, a mover changed by at least 3 and has at least 10
        impressions in each period. By clicks, every change counts, including
        new and lost rows. `rowLimit` and `offset` apply to each of the lists.
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MoversRequest' }
      responses:
        '200':
          description: Both lists, by default with the largest change first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoversReport' }
        default: { $ref: '#/components/responses/Failure' }

  /performance/quick-wins:
    post:
      operationId: findQuickWins
      summary: Lists the pages that rank just off the first page of results.
      description: |
        A quick win has an average position from 11 to 20 and at least 100
        impressions.
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuickWinsRequest' }
      responses:
        '200':
          description: The pages, by default with the most impressions first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PerformanceReport' }
        default: { $ref: '#/components/responses/Failure' }

  /performance/query-histories:
    post:
      operationId: getQueryHistories
      summary: Returns the daily metrics of several queries.
      description: |
        Reads the queries in batches, without the cache. Days that Google is
        still counting are included.
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QueryHistoriesRequest' }
      responses:
        '200':
          description: A history for each requested query, in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueryHistoryList' }
        default: { $ref: '#/components/responses/Failure' }

  /sitemaps:
    get:
      operationId: listSitemaps
      summary: Lists the sitemaps that were submitted to Google.
      parameters:
        - name: siteUrl
          in: query
          required: true
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
      responses:
        '200':
          description: The sitemaps, most recently submitted first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SitemapList' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: submitSitemap
      summary: Submits a sitemap, or resubmits it if Google already lists it.
      parameters:
        - name: siteUrl
          in: query
          required: true
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        - name: path
          in: query
          required: true
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
      responses:
        '204':
          description: Google lists the sitemap.
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSitemap
      summary: Removes a sitemap from Google's list, and its stored coverage.
      parameters:
        - name: siteUrl
          in: query
          required: true
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        - name: path
          in: query
          required: true
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
      responses:
        '204':
          description: Google no longer lists the sitemap.
        default: { $ref: '#/components/responses/Failure' }

  /sitemaps/coverage:
    post:
      operationId: getSitemapCoverage
      x-timeout-seconds: 60
      summary: Returns a sitemap's counts, and starts a new count when one is due.
      description: |
        Repeat the request without `refresh` while `status` is `pending`. The
        request that starts a count reads all of Google's pages, so allow it
        60 s. A sitemap that Google does not list gives `not_found`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SitemapCoverageRequest' }
      responses:
        '200':
          description: The state of the latest count, and the latest result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SitemapCoverage' }
        default: { $ref: '#/components/responses/Failure' }

  /sitemaps/pages:
    post:
      operationId: listSitemapPages
      summary: Lists a counted sitemap's pages in one state, in the file's order.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SitemapPagesRequest' }
      responses:
        '200':
          description: The next pages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SitemapPageList' }
        default: { $ref: '#/components/responses/Failure' }

  /sitemaps/check:
    post:
      operationId: checkSitemapPages
      x-timeout-seconds: 60
      summary: Inspects the next batch of a counted sitemap's pages in parallel.
      description: |
        Takes unchecked pages first, then the unindexed pages whose inspection
        is oldest and more than 24 hours old. A batch takes about 7 s; allow it
        60 s. Repeat it until `isLimitReached`, or until the coverage's
        `uncheckedCount` and `recheckCount` are both 0. If every inspection of
        a batch fails, the request fails with that error. Results are saved
        even if the caller disconnects.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SitemapCheckRequest' }
      responses:
        '200':
          description: The outcome of the batch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SitemapCheckResult' }
        default: { $ref: '#/components/responses/Failure' }

  /inspect:
    post:
      operationId: inspectUrl
      summary: Inspects one URL, and updates the sitemaps that list it.
      description: Succeeds without PostgreSQL.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InspectionRequest' }
      responses:
        '200':
          description: What Google's index holds about the URL.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inspection' }
        default: { $ref: '#/components/responses/Failure' }

  /inspect/stored:
    post:
      operationId: findStoredInspection
      x-timeout-seconds: 3
      summary: Returns the account's latest inspection of a URL, without asking Google.
      description: Covers `/inspect` and `/sitemaps/check` in the last 24 hours.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InspectionRequest' }
      responses:
        '200':
          description: The inspection, if there is one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredInspection' }
        default: { $ref: '#/components/responses/Failure' }

  /speed:
    post:
      operationId: startSpeedRun
      summary: Queues a page speed run.
      description: |
        While the account has a running run of that URL and strategy, the reply
        is that run. More than 60 runs of an account in an hour give `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SpeedRunRequest' }
      responses:
        '202':
          description: The running run. A `speedRun` live message follows its end.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpeedRun' }
        default: { $ref: '#/components/responses/Failure' }

  /speed/{id}:
    get:
      operationId: getSpeedRun
      summary: Returns one of the account's runs. A run is kept for 7 days.
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The run.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpeedRun' }
        default: { $ref: '#/components/responses/Failure' }

  /alerts/settings:
    put:
      operationId: saveAlertSettings
      summary: Replaces the link's alert settings.
      x-max-body-bytes: 4194304
      security:
        - accessToken: []
          accountId: []
          deviceSecret: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertSettings' }
      responses:
        '200':
          description: The current state of the link's alerts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertStatus' }
        default: { $ref: '#/components/responses/Failure' }

  /alerts/status:
    get:
      operationId: getAlertStatus
      summary: Returns the state of the link's alerts without calling Google.
      security:
        - accessToken: []
          accountId: []
          deviceSecret: []
      responses:
        '200':
          description: The current state of the link's alerts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertStatus' }
        default: { $ref: '#/components/responses/Failure' }

  /alerts/check:
    post:
      operationId: checkAlerts
      summary: Evaluates the link's properties with the caller's token.
      description: |
        Reads the least recently checked properties first and stops after 12
        seconds. A property that fails or is not reached keeps its
        `lastCheckedAt`. The request fails only if no property was checked.
      security:
        - accessToken: []
          accountId: []
          deviceSecret: []
      responses:
        '200':
          description: The state after the check, and the events to show.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertCheckResult' }
        default: { $ref: '#/components/responses/Failure' }

  /alerts/service-account/verification:
    post:
      operationId: verifyServiceAccount
      summary: Tests whether the service account can read a property.
      description: |
        Checks the property with the caller's token first, which proves the
        caller's access. Gives `not_found` if the server has no service account
        or the link has no rule for the property.
      security:
        - accessToken: []
          accountId: []
          deviceSecret: []
      parameters:
        - { name: siteUrl, in: query, required: true, schema: { type: string } }
      responses:
        '200':
          description: The current state of the link's alerts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertStatus' }
        default: { $ref: '#/components/responses/Failure' }

  /alerts/events:
    get:
      operationId: listAlertEvents
      summary: Lists the device's latest 500 events, of all its accounts.
      security:
        - deviceSecret: []
      responses:
        '200':
          description: The events, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertEventList' }
        default: { $ref: '#/components/responses/Failure' }

  /alerts/acknowledgements:
    post:
      operationId: acknowledgeAlertEvents
      summary: Ends the delivery of events. Unknown ids are ignored.
      security:
        - deviceSecret: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertAcknowledgement' }
      responses:
        '204':
          description: The events are not delivered again.
        default: { $ref: '#/components/responses/Failure' }

  /alerts/unsubscribe:
    parameters:
      - { name: key, in: query, required: true, schema: { type: string } }
    get:
      operationId: getUnsubscribePage
      summary: Shows a button that unsubscribes, since mail scanners open links.
      security: []
      responses:
        '200': { $ref: '#/components/responses/HtmlPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: unsubscribeFromEmails
      summary: Turns off the account's alert emails and deletes its address.
      description: The target of one-click unsubscription (RFC 8058).
      security: []
      responses:
        '200': { $ref: '#/components/responses/HtmlPage' }
        '404': { $ref: '#/components/responses/HtmlPage' }
        default: { $ref: '#/components/responses/Failure' }

  /report-links:
    get:
      operationId: listReportLinks
      summary: Lists the account's active report links, newest first.
      responses:
        '200':
          description: The links.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportLinkList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createReportLink
      summary: Publishes a report image at an unguessable address for 7 days.
      description: An account can have 50 active links.
      x-timeout-seconds: 60
      # The image's limit, and 64 KiB for the rest of the form.
      x-max-body-bytes: 5308416
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ReportUpload' }
      responses:
        '201':
          description: The new or reused link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportLink' }
        default: { $ref: '#/components/responses/Failure' }

  /report-links/{id}:
    delete:
      operationId: revokeReportLink
      summary: Deletes the account's link and its image.
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '204':
          description: The account no longer has this link.
        default: { $ref: '#/components/responses/Failure' }

  /reports/{id}:
    get:
      operationId: getReportPage
      summary: Shows a report to anyone who has its link.
      security: []
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/HtmlPage' }
        '404': { $ref: '#/components/responses/HtmlPage' }
        '503': { $ref: '#/components/responses/HtmlPage' }
        default: { $ref: '#/components/responses/Failure' }

  /reports/{id}/report.png:
    get:
      operationId: getReportImage
      summary: Returns the image of a report.
      security: []
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The image, as it was uploaded.
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /live:
    get:
      operationId: openLiveConnection
      summary: Opens the WebSocket for live updates.
      description: |
        The client's first message is a `LiveAuthentication`. The server closes
        the connection with code 1008 if the secret belongs to no link, and with
        another code when the client should reconnect. The server pings every 30
        seconds.
      security: []
      x-timeout-seconds: 0
      responses:
        '101':
          description: Each message from the server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveMessage' }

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
    HtmlPage:
      description: A page for the system browser.
      content:
        text/html:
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
        - `report_link_limit_reached` (429): the account has its maximum of active report links.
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
        - report_link_limit_reached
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
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    Dimension:
      type: string
      enum: [date, query, page, country, device]

    MetricName:
      type: string
      enum: [clicks, impressions, ctr, position]
      x-oapi-codegen-extra-tags: { validate: enum }

    DimensionFilter:
      type: object
      required: [dimension, operator, expression]
      properties:
        dimension:
          type: string
          enum: [query, page, country, device]
          x-oapi-codegen-extra-tags: { validate: enum }
        operator:
          type: string
          enum:
            - equals
            - notEquals
            - contains
            - notContains
            - includingRegex
            - excludingRegex
          x-oapi-codegen-extra-tags: { validate: enum }
        expression:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=4096' }

    DimensionFilters:
      type: array
      description: Google applies all of them, so each set is a separate read.
      maxItems: 10
      items: { $ref: '#/components/schemas/DimensionFilter' }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=10,dive' }

    RowSearch:
      type: object
      description: |
        Matches the keys of cached rows in any letter case, and pages with or
        without percent-encoding. A blank expression keeps every row.
      required: [operator, expression]
      properties:
        operator:
          type: string
          enum: [contains, notContains, includingRegex]
          x-oapi-codegen-extra-tags: { validate: enum }
        expression:
          type: string
          maxLength: 4096
          x-oapi-codegen-extra-tags: { validate: max=4096 }

    RowSort:
      type: object
      description: Ties keep the default order. Null values come last.
      required: [metric, direction]
      properties:
        metric: { $ref: '#/components/schemas/MetricName' }
        direction:
          type: string
          enum: [ascending, descending]
          x-oapi-codegen-extra-tags: { validate: enum }

    RowLimit:
      type: integer
      minimum: 1
      maximum: 25000
      description: The default is 1000.
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=25000' }

    RowOffset:
      type: integer
      minimum: 0
      maximum: 200000
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=200000' }

    RowRefresh:
      type: boolean
      description: Reads from Google again. Send it only with a list's first page.

    SiteUrl:
      type: string
      description: A property, exactly as Google lists it.
      x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }

    PerformanceRequest:
      type: object
      required: [siteUrl, range, dimensions]
      properties:
        siteUrl: { $ref: '#/components/schemas/SiteUrl' }
        range: { $ref: '#/components/schemas/ReportPeriod' }
        compareRange: { $ref: '#/components/schemas/ReportPeriod' }
        dimensions:
          type: array
          description: With none, the report is one row of totals.
          maxItems: 2
          items: { $ref: '#/components/schemas/Dimension' }
          x-oapi-codegen-extra-tags: { validate: 'max=2,unique,dive,enum' }
        topRowCount:
          type: integer
          minimum: 1
          description: Keeps only the top rows by clicks, before `search` and `sort`.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1' }
        filters: { $ref: '#/components/schemas/DimensionFilters' }
        searchType: { $ref: '#/components/schemas/SearchType' }
        search: { $ref: '#/components/schemas/RowSearch' }
        sort: { $ref: '#/components/schemas/RowSort' }
        rowLimit: { $ref: '#/components/schemas/RowLimit' }
        offset: { $ref: '#/components/schemas/RowOffset' }
        refresh: { $ref: '#/components/schemas/RowRefresh' }

    MoversRequest:
      type: object
      required: [siteUrl, range, compareRange]
      properties:
        siteUrl: { $ref: '#/components/schemas/SiteUrl' }
        range: { $ref: '#/components/schemas/ReportPeriod' }
        compareRange: { $ref: '#/components/schemas/ReportPeriod' }
        dimension:
          type: string
          description: The default is `query`.
          enum: [query, page]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        metric:
          type: string
          description: The default is `position`.
          enum: [position, clicks]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        filters: { $ref: '#/components/schemas/DimensionFilters' }
        searchType: { $ref: '#/components/schemas/SearchType' }
        search: { $ref: '#/components/schemas/RowSearch' }
        sort: { $ref: '#/components/schemas/RowSort' }
        rowLimit: { $ref: '#/components/schemas/RowLimit' }
        offset: { $ref: '#/components/schemas/RowOffset' }
        refresh: { $ref: '#/components/schemas/RowRefresh' }

    QuickWinsRequest:
      type: object
      required: [siteUrl, range]
      properties:
        siteUrl: { $ref: '#/components/schemas/SiteUrl' }
        range: { $ref: '#/components/schemas/ReportPeriod' }
        compareRange: { $ref: '#/components/schemas/ReportPeriod' }
        filters: { $ref: '#/components/schemas/DimensionFilters' }
        searchType: { $ref: '#/components/schemas/SearchType' }
        search: { $ref: '#/components/schemas/RowSearch' }
        sort: { $ref: '#/components/schemas/RowSort' }
        rowLimit: { $ref: '#/components/schemas/RowLimit' }
        offset: { $ref: '#/components/schemas/RowOffset' }
        refresh: { $ref: '#/components/schemas/RowRefresh' }

    QueryHistoriesRequest:
      type: object
      required: [siteUrl, range, queries]
      properties:
        siteUrl: { $ref: '#/components/schemas/SiteUrl' }
        range: { $ref: '#/components/schemas/ReportPeriod' }
        searchType: { $ref: '#/components/schemas/SearchType' }
        queries:
          type: array
          description: In any letter case.
          maxItems: 500
          items: { type: string, maxLength: 1000 }
          x-oapi-codegen-extra-tags: { validate: 'max=500,dive,max=1000' }

    QueryHistoryList:
      type: object
      required: [histories]
      properties:
        histories:
          type: array
          items: { $ref: '#/components/schemas/QueryHistory' }

    QueryHistory:
      type: object
      required: [query, rows]
      properties:
        query: { type: string, description: Spelled as in the request. }
        rows:
          type: array
          description: The days that had impressions, oldest first.
          items: { $ref: '#/components/schemas/PerformanceRow' }

    MoversReport:
      type: object
      required: [risers, fallers, riserCount, fallerCount, hasMore, isTruncated]
      properties:
        risers:
          type: array
          items: { $ref: '#/components/schemas/PerformanceRow' }
        fallers:
          type: array
          items: { $ref: '#/components/schemas/PerformanceRow' }
        riserCount: { type: integer, description: All that match `search`. }
        fallerCount: { type: integer, description: All that match `search`. }
        hasMore: { type: boolean, description: Either list has another page. }
        isTruncated:
          type: boolean
          description: Either period has more rows than the server reads.

    RowPresence:
      type: string
      description: |
        Marks a mover by clicks that is absent from one period. A row that is
        absent from a truncated period is not a mover.
      enum: [new, lost]

    ListTotals:
      type: object
      description: |
        Sums all rows of the report, before `topRowCount` and `search`. The
        property's clicks minus these belong to queries that Google hides.
      required: [rowCount, clicks, impressions]
      properties:
        rowCount: { type: integer }
        clicks: { type: integer }
        impressions: { type: integer }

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
        change:
          type: number
          format: double
          description: |
            The positions or clicks that a mover gained; negative for a loss.
            The comparison's clicks are first scaled to the length of `range`.
        presence: { $ref: '#/components/schemas/RowPresence' }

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
        matchCount:
          type: integer
          description: |
            The rows on all pages. Like `totals`, it is absent by date, and from
            an early page of a report that has more than 25,000 rows.
        totals: { $ref: '#/components/schemas/ListTotals' }
        comparisonRows:
          type: array
          description: By date, the days of `compareRange`, in place of `comparison`.
          items: { $ref: '#/components/schemas/PerformanceRow' }
        latestFinalDate:
          type: string
          format: date
          description: |
            Set for an unfiltered report by date that has data. Rows after this
            day are still being counted.

    SitemapList:
      type: object
      required: [sitemaps]
      properties:
        sitemaps:
          type: array
          items: { $ref: '#/components/schemas/Sitemap' }

    Sitemap:
      type: object
      required:
        - path
        - isPending
        - isIndex
        - submitted
        - imageCount
        - videoCount
        - newsCount
        - warnings
        - errors
      properties:
        path:
          { type: string, description: The absolute URL as Google lists it. }
        type:
          type: string
          description: |
            Google's `sitemap`, `urlList`, `rssFeed`, `atomFeed`,
            `patternSitemap` or `notSitemap`.
        lastSubmitted: { type: string, format: date-time }
        lastDownloaded:
          type: string
          format: date-time
          description: Absent until Google has read the file.
        isPending: { type: boolean }
        isIndex: { type: boolean }
        submitted: { type: integer, description: The pages that Google read. }
        indexed:
          type: integer
          description: Google's retired count. Present only if it is not 0.
        imageCount: { type: integer }
        videoCount: { type: integer }
        newsCount: { type: integer }
        warnings: { type: integer }
        errors: { type: integer }

    SitemapCoverageRequest:
      type: object
      required: [siteUrl, path]
      properties:
        siteUrl:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        path:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        childPath:
          type: string
          description: Limits the result to this child of the index at `path`.
        refresh:
          type: boolean
          description: Starts a count even if the latest one is still fresh.

    SitemapCoverage:
      type: object
      description: |
        `status` and `failure` describe the latest attempt. The other fields
        describe the latest successful count, which a pending or failed attempt
        keeps. Without `countedAt` there is none, and the zeros mean unknown.
      required:
        - status
        - urlCount
        - indexedCount
        - notIndexedCount
        - uncheckedCount
        - recheckCount
        - skippedCount
        - remainingAllowance
        - reasons
        - children
      properties:
        status: { $ref: '#/components/schemas/CoverageStatus' }
        failure: { $ref: '#/components/schemas/SitemapFailure' }
        countedAt: { type: string, format: date-time }
        urlCount: { type: integer }
        indexedCount: { type: integer }
        notIndexedCount: { type: integer }
        uncheckedCount: { type: integer }
        recheckCount:
          type: integer
          description: Unindexed pages that a batch check would inspect again.
        skippedCount:
          type: integer
          description: |
            Entries that are invalid or outside the property. They are not
            part of `urlCount`.
        remainingAllowance:
          type: integer
          description: The inspections that batch checks may still use.
        reasons:
          type: array
          description: The unindexed pages by reason, largest group first.
          items: { $ref: '#/components/schemas/CoverageReason' }
        children:
          type: array
          description: The files of an index, in its order.
          items: { $ref: '#/components/schemas/ChildSitemap' }

    CoverageStatus:
      type: string
      enum: [pending, ready, failed]

    CoverageReason:
      type: object
      required: [coverageState, pageCount]
      properties:
        coverageState: { type: string, description: Google's English text. }
        pageCount: { type: integer }

    ChildSitemap:
      type: object
      description: |
        With `failure`, the counts are those of the pages that were read at
        `countedAt`. Without `countedAt`, the zeros mean unknown.
      required: [path, urlCount, indexedCount, notIndexedCount, uncheckedCount]
      properties:
        path: { type: string }
        failure: { $ref: '#/components/schemas/SitemapFailure' }
        countedAt: { type: string, format: date-time }
        urlCount: { type: integer }
        indexedCount: { type: integer }
        notIndexedCount: { type: integer }
        uncheckedCount: { type: integer }

    SitemapFailure:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/SitemapFailureReason' }
        httpStatus: { type: integer, description: Set with `http_error`. }

    SitemapFailureReason:
      type: string
      description: |
        - `unreachable`: DNS, the connection or TLS failed.
        - `timeout`: the download took too long.
        - `http_error`: the site answered `httpStatus` instead of 200.
        - `too_many_redirects`: more than 10 redirects.
        - `blocked_address`: the address is not public, or not http or https.
        - `not_sitemap`: the file is empty or in another format, such as HTML.
        - `malformed`: the XML or gzip data is broken or cut short.
        - `invalid_urls`: no entry is an absolute http or https URL.
        - `outside_property`: every page is outside the property.
        - `nested_index`: a child of an index is itself an index.
        - `file_too_large`: more than 50 MB unpacked.
        - `too_many_urls`: more than 50,000 URLs in one file.
        - `index_too_large`: more than 1,000,000 URLs in one index.
        - `internal`: this server failed, and has logged why.
      enum:
        - unreachable
        - timeout
        - http_error
        - too_many_redirects
        - blocked_address
        - not_sitemap
        - malformed
        - invalid_urls
        - outside_property
        - nested_index
        - file_too_large
        - too_many_urls
        - index_too_large
        - internal

    PageIndexState:
      type: string
      enum: [indexed, not_indexed, unchecked]
      x-oapi-codegen-extra-tags: { validate: enum }

    SitemapPagesRequest:
      type: object
      required: [siteUrl, path, state]
      properties:
        siteUrl:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        path:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        childPath: { type: string }
        state: { $ref: '#/components/schemas/PageIndexState' }
        coverageState:
          type: string
          description: Keeps only the pages with this reason.
        search:
          type: string
          description: A part of the URL, in any letter case or percent-encoding.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=2048' }
        cursor:
          type: integer
          minimum: 0
          description: The `nextCursor` of the previous response.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,min=0,max=1000000' }
        rowLimit:
          type: integer
          minimum: 1
          maximum: 1000
          description: The default is 100.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,min=1,max=1000' }

    SitemapPageList:
      type: object
      required: [pages]
      properties:
        pages:
          type: array
          items: { $ref: '#/components/schemas/SitemapPage' }
        nextCursor: { type: integer, description: Absent after the last page. }

    SitemapPage:
      type: object
      required: [url]
      properties:
        url: { type: string }
        coverageState: { type: string }
        checkedAt:
          type: string
          format: date-time
          description: The time of the inspection that decided the state.

    SitemapCheckRequest:
      type: object
      required: [siteUrl, path]
      properties:
        siteUrl:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        path:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        childPath: { type: string }
        maxCount:
          type: integer
          minimum: 1
          description: The most pages to inspect. A batch never exceeds 60.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,min=1' }

    SitemapCheckResult:
      type: object
      required: [checkedCount, failedCount, isLimitReached, coverage]
      properties:
        checkedCount: { type: integer }
        failedCount:
          type: integer
          description: Pages that could not be checked. They keep their state.
        isLimitReached:
          type: boolean
          description: The daily allowance or Google's quota is used up.
        retryAfterSeconds:
          type: integer
          description: Set at the per-minute limit. Wait before the next batch.
        coverage: { $ref: '#/components/schemas/SitemapCoverage' }

    InspectionRequest:
      type: object
      required: [siteUrl, url]
      properties:
        siteUrl:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        url:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }

    InspectionVerdict:
      type: string
      enum: [PASS, NEUTRAL, FAIL]

    Inspection:
      type: object
      description: Has Google's values, and omits those that are unspecified.
      required: [url, verdict, coverageState, checkedAt]
      properties:
        url: { type: string, description: The normalized URL that was sent. }
        verdict: { $ref: '#/components/schemas/InspectionVerdict' }
        coverageState: { type: string, description: Google's English text. }
        robotsTxtState: { type: string, description: ALLOWED or DISALLOWED. }
        indexingState:
          type: string
          description: INDEXING_ALLOWED, BLOCKED_BY_META_TAG or BLOCKED_BY_HTTP_HEADER.
        pageFetchState:
          type: string
          description: SUCCESSFUL, or a cause such as SOFT_404 or SERVER_ERROR.
        crawledAs: { type: string, description: DESKTOP or MOBILE. }
        lastCrawlTime: { type: string, format: date-time }
        googleCanonical: { type: string }
        userCanonical: { type: string }
        searchConsoleUrl:
          type: string
          description: This inspection in Search Console, to request indexing.
        checkedAt: { type: string, format: date-time }

    StoredInspection:
      type: object
      properties:
        inspection: { $ref: '#/components/schemas/Inspection' }

    SpeedRunRequest:
      type: object
      required: [url, strategy]
      properties:
        url:
          type: string
          description: An absolute http or https URL with a public host.
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        strategy: { $ref: '#/components/schemas/SpeedStrategy' }

    SpeedStrategy:
      type: string
      enum: [mobile, desktop]
      x-oapi-codegen-extra-tags: { validate: enum }

    SpeedStatus:
      type: string
      enum: [running, done, failed]

    SpeedRun:
      type: object
      description: A `done` run has the score, the five lab metrics and `fixes`.
      required: [id, url, strategy, status, ranAt]
      properties:
        id: { type: string }
        url: { type: string, description: The normalized URL. }
        strategy: { $ref: '#/components/schemas/SpeedStrategy' }
        status: { $ref: '#/components/schemas/SpeedStatus' }
        ranAt: { type: string, format: date-time }
        failureReason: { $ref: '#/components/schemas/SpeedFailureReason' }
        finalUrl: { type: string, description: The URL after redirects. }
        score: { type: integer, description: From 0 to 100. }
        lcpMs: { type: integer }
        cls: { type: number, format: double }
        tbtMs: { type: integer }
        fcpMs: { type: integer }
        speedIndexMs: { type: integer }
        fieldData: { $ref: '#/components/schemas/SpeedFieldData' }
        fixes:
          type: array
          description: At most five, the largest saving first.
          items: { $ref: '#/components/schemas/SpeedFix' }

    SpeedFailureReason:
      type: string
      description: |
        - `page_unreachable`: Google could not load the page.
        - `page_error`: the page answered with an error status.
        - `page_blank`: the page painted no content.
        - `page_hung`: the page stopped responding.
        - `not_html`: the URL is not an HTML page.
        - `no_score`: the page loaded, but a lab metric is missing.
        - `timeout`: Google did not answer the last attempt in 120 seconds.
        - `quota_exceeded`: the quota of the server's API key is used up.
        - `not_configured`: the server's API key is missing or refused.
        - `google_unavailable`: Google failed or sent an incomplete reply.
      enum:
        - page_unreachable
        - page_error
        - page_blank
        - page_hung
        - not_html
        - no_score
        - timeout
        - quota_exceeded
        - not_configured
        - google_unavailable

    SpeedFieldData:
      type: object
      description: What Chrome measured for real users in the last 28 days.
      required: [isSiteWide, vitals]
      properties:
        isSiteWide:
          type: boolean
          description: The figures are the origin's, because the page has too few visits.
        vitals:
          type: array
          items: { $ref: '#/components/schemas/SpeedVital' }

    SpeedVital:
      type: object
      description: The shares are fractions of all visits.
      required: [metric, value, goodShare, poorShare]
      properties:
        metric: { $ref: '#/components/schemas/VitalMetric' }
        value:
          type: number
          format: double
          description: The 75th percentile.
        goodShare: { type: number, format: double }
        poorShare: { type: number, format: double }

    VitalMetric:
      type: string
      enum: [lcpMs, inpMs, cls, fcpMs, ttfbMs]

    SpeedFix:
      type: object
      description: Has Google's English text, and its estimates of the savings.
      required: [title, description, savedMs, savedBytes, savedCls]
      properties:
        title: { type: string }
        description: { type: string }
        guideUrl: { type: string }
        savedMs: { type: integer }
        savedBytes: { type: integer }
        savedCls: { type: number, format: double }

    AlertType:
      type: string
      description: |
        `proofLapsed` needs no rule. It says that the service account stopped
        reading the property, because no phone has checked it for 14 days.
        One alert covers all of the device's properties that were last checked
        before then.
      enum: [drop, spike, reachedOne, daily, weekly, proofLapsed]

    AlertSettings:
      type: object
      required: [properties, isPro, timeZone, summaryTime, muteWeeklyPattern]
      properties:
        properties:
          type: array
          description: A property that is omitted or has no types gets no alerts.
          maxItems: 1000
          items: { $ref: '#/components/schemas/PropertyAlertRules' }
          x-oapi-codegen-extra-tags:
            validate: required,max=1000,unique=SiteURL,dive
        isPro: { type: boolean }
        proExpiresAt:
          type: string
          format: date-time
          description: Omitted for the lifetime plan.
        timeZone:
          type: string
          description: An IANA name, such as Europe/Berlin.
        summaryTime:
          type: string
          description: The local time of daily and Monday summaries, as HH:mm.
        muteWeeklyPattern: { type: boolean }
        emailEnabledAt:
          type: string
          format: date-time
          description: |
            When the user turned emails on; omitted while they are off. After
            an unsubscription, only a different value turns them on again.

    PropertyAlertRules:
      type: object
      required: [siteUrl, types, watchedQueries]
      properties:
        siteUrl:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2048' }
        types:
          type: array
          items: { $ref: '#/components/schemas/AlertType' }
          x-oapi-codegen-extra-tags:
            validate: unique,dive,oneof=drop spike reachedOne daily weekly
        watchedQueries:
          type: array
          maxItems: 1000
          items: { type: string }
          x-oapi-codegen-extra-tags:
            validate: max=1000,dive,required,max=2048

    AlertStatus:
      type: object
      required: [properties, upcomingSummaries, isEmailAvailable, isEmailOn]
      properties:
        properties:
          type: array
          items: { $ref: '#/components/schemas/PropertyAlertStatus' }
        upcomingSummaries:
          type: array
          description: |
            The next daily and weekly summaries of the whole device, one for
            each property, with `firedAt` in the future. The phone replaces its
            scheduled notifications with one for each `notificationId`. The
            events that the server stores at that time have the same
            `notificationId`. A day that was already summarized is left out.
          items: { $ref: '#/components/schemas/Alert' }
        serviceAccountEmail:
          type: string
          description: Omitted if the server has no service account.
        isEmailAvailable:
          type: boolean
          description: The server has SMTP, and Google has verified the address.
        isEmailOn: { type: boolean }

    PropertyAlertStatus:
      type: object
      required: [siteUrl, isBelowFloor, hasLostAccess, serviceAccountState]
      properties:
        siteUrl: { type: string }
        lastCheckedAt: { type: string, format: date-time }
        isBelowFloor:
          type: boolean
          description: The trailing average is under 20 clicks a day, or has fewer than 7 days.
        hasLostAccess: { type: boolean }
        serviceAccountState:
          { $ref: '#/components/schemas/ServiceAccountState' }
        proofExpiresAt:
          type: string
          format: date-time
          description: 14 days after the last read with the user's own token.

    ServiceAccountState:
      type: string
      description: |
        - `notAdded`: the service account cannot read the property.
        - `active`: the server checks the property without the phone.
        - `lapsed`: it waits for a check with the user's own token.
      enum: [notAdded, active, lapsed]

    AlertCheckResult:
      type: object
      required: [status, events]
      properties:
        status: { $ref: '#/components/schemas/AlertStatus' }
        events:
          type: array
          description: The device's unacknowledged events, newest first.
          items: { $ref: '#/components/schemas/AlertEvent' }

    Alert:
      type: object
      required:
        - notificationId
        - accountId
        - siteUrl
        - type
        - firedAt
        - date
        - isMuted
      properties:
        notificationId:
          type: string
          description: |
            Alerts with one id make one notification, shown once. Only the
            summaries of several properties share an id.
        accountId: { type: string }
        siteUrl: { type: string }
        type: { $ref: '#/components/schemas/AlertType' }
        firedAt: { type: string, format: date-time }
        date:
          type: string
          format: date
          description: |
            The day that the alert describes. For `weekly`, the last of seven
            days; for `proofLapsed`, the day on which the proof expired.
        isMuted:
          type: boolean
          description: List the alert, but show no notification.
        traffic: { $ref: '#/components/schemas/AlertTraffic' }
        ranking: { $ref: '#/components/schemas/AlertRanking' }
        summary: { $ref: '#/components/schemas/AlertSummary' }

    AlertTraffic:
      type: object
      description: Set for `drop` and `spike`.
      required: [clicks, averageClicks, isUsual]
      properties:
        clicks: { type: integer }
        averageClicks:
          type: number
          format: double
          description: The mean of the seven days before; at least 20.
        isUsual:
          type: boolean
          description: The property does this every week on that weekday.

    AlertRanking:
      type: object
      description: Set for `reachedOne`.
      required: [query, position, previousPosition]
      properties:
        query: { type: string }
        position: { type: number, format: double }
        previousPosition: { type: number, format: double }

    AlertSummary:
      type: object
      description: Set for `daily` and `weekly`.
      required: [period, current]
      properties:
        period: { $ref: '#/components/schemas/ReportPeriod' }
        current: { $ref: '#/components/schemas/Metrics' }
        weekBefore: { $ref: '#/components/schemas/Metrics' }

    AlertEvent:
      type: object
      description: A stored alert, which is delivered until it is acknowledged.
      required: [id, isAcknowledged, alert]
      properties:
        id: { type: string }
        isAcknowledged: { type: boolean }
        alert: { $ref: '#/components/schemas/Alert' }

    AlertEventList:
      type: object
      required: [events]
      properties:
        events:
          type: array
          items: { $ref: '#/components/schemas/AlertEvent' }

    AlertAcknowledgement:
      type: object
      required: [eventIds]
      properties:
        eventIds:
          type: array
          maxItems: 500
          items: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'required,max=500' }

    ReportUpload:
      type: object
      required: [propertyName, periodLabel, image]
      properties:
        propertyName: { type: string, description: At most 2048 bytes. }
        periodLabel: { type: string, description: At most 2048 bytes. }
        image:
          type: string
          format: binary
          description: A PNG file of at most 5 MiB.
        reuseLink:
          type: boolean
          description: |
            `true` makes a retry safe. If the account has an active link from an
            upload with the same four fields, the server returns that link and
            restarts its 7 days.

    ReportLink:
      type: object
      required: [id, url, propertyName, periodLabel, expiresAt]
      properties:
        id: { type: string }
        url: { type: string }
        propertyName: { type: string }
        periodLabel: { type: string }
        expiresAt: { type: string, format: date-time }

    ReportLinkList:
      type: object
      required: [links]
      properties:
        links:
          type: array
          items: { $ref: '#/components/schemas/ReportLink' }

    LiveAuthentication:
      type: object
      required: [deviceSecret]
      properties:
        deviceSecret: { type: string }

    LiveMessage:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveMessageType' }
        events:
          type: array
          description: Set for `alert`. All unacknowledged events, newest first.
          items: { $ref: '#/components/schemas/AlertEvent' }
        accountId:
          type: string
          description: Set for `checkRequested`.
        speedRunId:
          type: string
          description: Set for `speedRun`.

    LiveMessageType:
      type: string
      description: |
        - `ready`: sent after authentication, and again if updates may have
          been lost. An `alert` follows if events wait.
        - `alert`: show `events`, then call `POST /alerts/acknowledgements`.
        - `checkRequested`: call `POST /alerts/check` for `accountId`.
        - `speedRun`: a run of a linked account has ended; call `GET /speed/{id}`.
      enum: [ready, alert, checkRequested, speedRun]
