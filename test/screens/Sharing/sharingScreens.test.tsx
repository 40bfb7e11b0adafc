import { screen } from '@testing-library/react-native';
import { ReportLinksScreen } from '../../../src/screens/Sharing/ReportLinksScreen';
import { ShareReportScreen } from '../../../src/screens/Sharing/ShareReportScreen';
import type { ReportLink } from '../../../src/types';
import { createErrorResponse } from '../../fakes/fakeServer';
import { PNG_SIGNATURE_BASE64 } from '../../fakes/fakeViewCapture';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { setPerformanceHandlers } from '../../support/testPerformance';
import { startSignedInRuntime } from '../../support/testRuntime';

const LINK: ReportLink = {
  id: 'A1',
  url: 'https://api.rankline.test/reports/A1',
  propertyName: 'example.com',
  periodLabel: 'Dec 10, 2026 – Jan 6, 2027',
  expiresAt: '2027-01-16T17:00:00Z',
};

async function renderReport(
  handlers?: Parameters<typeof setPerformanceHandlers>[1],
) {
  const runtime = await startSignedInRuntime();
  setPerformanceHandlers(runtime, handlers);
  runtime.dependencies.server.setHandler('POST /report-links', () => LINK);
  await renderScreen(runtime, ShareReportScreen);
  await screen.findByRole('button', {
    name: 'Share as image',
    disabled: false,
  });
  return runtime.dependencies;
}

async function renderLinks(links: ReportLink[]) {
  const runtime = await startSignedInRuntime();
  runtime.dependencies.server.setHandler('GET /report-links', () => ({
    links,
  }));
  await renderScreen(runtime, ReportLinksScreen);
  return runtime.dependencies;
}

test('the image is named after the property and the dates', async () => {
  const { sharing } = await renderReport();

  await pressButton('Share as image');

  expect(sharing.files).toEqual([
    {
      name: 'example.com-web-report-2026-12-10-to-2027-01-06.png',
      mimeType: 'image/png',
      base64: PNG_SIGNATURE_BASE64,
    },
  ]);
});

test("the image's text ignores the phone's font scale", async () => {
  await renderReport();

  expect(screen.getByText('Impressions')).toHaveProp('allowFontScaling', false);
});

test('says that the image lacks the top queries when they fail to load', async () => {
  await renderReport({
    byQuery: () => createErrorResponse(429, 'quota_exceeded'),
  });

  expect(screen.getByText('Top queries are left out')).toBeOnTheScreen();
});

test('warns who can see a link before anything is uploaded', async () => {
  const { server } = await renderReport();

  await pressButton('Share as link');

  expect(screen.getByText(/^Anyone with the link can see/)).toBeOnTheScreen();
  expect(server.getRequests('POST /report-links')).toEqual([]);
});

test('says that a repeated report keeps its link', async () => {
  await renderReport();

  await pressButton('Share as link');

  expect(screen.getByText(/again renews the same link/)).toBeOnTheScreen();
});

test('an upload beyond the quota says how to continue', async () => {
  const { server } = await renderReport();
  server.setHandler('POST /report-links', () =>
    createErrorResponse(429, 'report_link_limit_reached'),
  );

  await pressButton('Share as link');
  await pressButton('Create link');

  expect(
    await screen.findByText(/Revoke one to share another/),
  ).toBeOnTheScreen();
});

test('an expired link is not listed', async () => {
  await renderLinks([{ ...LINK, expiresAt: '2027-01-09T16:59:00Z' }]);

  expect(await screen.findByText('No active links')).toBeOnTheScreen();
});

test('a link stays listed when revoking it fails', async () => {
  const { server } = await renderLinks([LINK]);
  server.setHandler('DELETE /report-links/A1', () =>
    createErrorResponse(503, 'database_unavailable'),
  );

  await pressButton(/example\.com/);
  await pressButton(/Revoke link/);
  await pressButton('Revoke');
  await screen.findByText(/server is down/);
  await pressButton('Cancel');

  expect(screen.getByText(/Works until Jan 1\d/)).toBeOnTheScreen();
});
