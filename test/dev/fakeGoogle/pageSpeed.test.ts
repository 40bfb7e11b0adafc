/** @jest-environment node */
import { fetchJson, setUpFakeGoogle } from './support';

const fake = setUpFakeGoogle();

function runPageSpeed(url, key = 'key') {
  const query = new URLSearchParams({ url, key });
  return fetchJson(`${fake.url}/pagespeedonline/v5/runPagespeed?${query}`);
}

test('a run without a key gets 429', async () => {
  const { status } = await runPageSpeed('https://trailnotes.example/', '');

  expect(status).toBe(429);
});

test('the default strategy is desktop', async () => {
  const { body } = await runPageSpeed('https://trailnotes.example/');

  expect(body.lighthouseResult.configSettings.formFactor).toBe('desktop');
});

test('a page with little traffic falls back to the field data of its origin', async () => {
  const { body } = await runPageSpeed('https://trailnotes.example/contact');

  expect(body.loadingExperience).toEqual({
    ...body.originLoadingExperience,
    origin_fallback: true,
  });
});

test('an unknown site has no field data', async () => {
  const { body } = await runPageSpeed('https://other.example/');

  expect(body.loadingExperience).toEqual({
    initial_url: 'https://other.example/',
  });
});
