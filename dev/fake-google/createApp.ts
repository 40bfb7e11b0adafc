import express, { Router, type Express, type RequestHandler } from 'express';
import { createControlRouter } from './control/controlRoutes';
import { getParameter } from './http/parameters';
import { serveEndpoint, type EndpointHandler } from './http/serveEndpoint';
import { createConsentRouter } from './oauth/consentRoutes';
import { getGrantHandler } from './oauth/tokenGrants';
import {
  keySetHandler,
  revokeHandler,
  tokenInfoHandler,
  userInfoHandler,
} from './oauth/tokenHandlers';
import { pageSpeedHandler } from './pageSpeed/pageSpeed';
import { inspectionHandler } from './searchConsole/inspection';
import { searchAnalyticsHandler } from './searchConsole/searchAnalytics';
import {
  deleteSitemapHandler,
  getSitemapHandler,
  listSitemapsHandler,
  submitSitemapHandler,
} from './searchConsole/sitemaps';
import { getSiteHandler, listSitesHandler } from './searchConsole/sites';
import { serveSitemapFiles } from './sites/sitemapFiles';
import type { FakeState } from './state/FakeState';

const OWN_HOSTS = ['localhost', '127.0.0.1'];
const SITE_PATH = '/webmasters/v3/sites/:siteUrl';

export function createApp(state: FakeState): Express {
  const app = express();
  app.use(express.json({ limit: '10mb' }), express.urlencoded());

  const serve = (handler: EndpointHandler): RequestHandler =>
    serveEndpoint(state, handler);

  /** Returns a router for requests to `hosts` or to the fake's own address. */
  function addRouter(...hosts: string[]): Router {
    const acceptedHosts = [...OWN_HOSTS, ...hosts];
    const router = Router().use((request, _response, next) =>
      acceptedHosts.includes(request.hostname) ? next() : next('router'),
    );
    app.use(router);
    return router;
  }

  addRouter()
    .get('/healthz', (_request, response) => response.send('ok'))
    .use('/control', createControlRouter(state));

  addRouter('accounts.google.com').use('/o/oauth2', createConsentRouter(state));

  addRouter('oauth2.googleapis.com')
    .post('/token', (request, response, next) =>
      serve(getGrantHandler(getParameter(request, 'grant_type')))(
        request,
        response,
        next,
      ),
    )
    .post('/revoke', serve(revokeHandler))
    .get('/tokeninfo', serve(tokenInfoHandler))
    .post('/tokeninfo', serve(tokenInfoHandler));

  addRouter('www.googleapis.com').get('/oauth2/v3/certs', serve(keySetHandler));

  addRouter('openidconnect.googleapis.com').get(
    '/v1/userinfo',
    serve(userInfoHandler),
  );

  addRouter('searchconsole.googleapis.com')
    .get('/webmasters/v3/sites', serve(listSitesHandler))
    .get(SITE_PATH, serve(getSiteHandler))
    .post(`${SITE_PATH}/searchAnalytics/query`, serve(searchAnalyticsHandler))
    .get(`${SITE_PATH}/sitemaps`, serve(listSitemapsHandler))
    .get(`${SITE_PATH}/sitemaps/:feedpath`, serve(getSitemapHandler))
    .put(`${SITE_PATH}/sitemaps/:feedpath`, serve(submitSitemapHandler))
    .delete(`${SITE_PATH}/sitemaps/:feedpath`, serve(deleteSitemapHandler))
    .post('/v1/urlInspection/index\\:inspect', serve(inspectionHandler));

  addRouter('pagespeedonline.googleapis.com').get(
    '/pagespeedonline/v5/runPagespeed',
    serve(pageSpeedHandler),
  );

  return app.use(serveSitemapFiles(state));
}
