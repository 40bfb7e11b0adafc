const GENERAL_NEXT_STEP =
  'Open this page in Search Console for Google’s details. Once the cause is fixed, request indexing there.';

/** `coverageState` is free English text, so the first matching pattern wins. */
const NEXT_STEPS: [pattern: RegExp, nextStep: string][] = [
  [
    /^crawled/i,
    'Google read the page but chose to leave it out. Make it more useful than similar pages, link to it from your strongest ones, then request indexing.',
  ],
  [
    /^discovered/i,
    'Google knows the address but hasn’t visited it. Link to it from pages that are indexed, and request indexing.',
  ],
  [
    /unknown to google/i,
    'Google has never seen this address. Check its spelling, add it to a sitemap, then request indexing.',
  ],
  [
    /noindex/i,
    'If the page should be in search, remove noindex from its robots meta tag or X-Robots-Tag header, then request indexing.',
  ],
  [
    /robots\.txt/i,
    'If the page should be in search, remove the rule in robots.txt that blocks it, then request indexing.',
  ],
  [
    /redirect error/i,
    'The redirect loops, is too long or leads nowhere. Point it straight at the final page.',
  ],
  [
    /redirect/i,
    'Google indexes the page that this one leads to. List that address in your sitemap and links instead.',
  ],
  [
    /^alternate/i,
    'This page names another as its canonical, and Google agrees. Nothing is wrong; list only the canonical in your sitemap.',
  ],
  [
    /without user-selected canonical/i,
    'Google sees this as a copy of another page. Add a canonical tag that names the version you prefer, or make the content distinct.',
  ],
  [
    /^duplicate/i,
    'Google prefers another version of this page. Make your canonical tag, sitemap and links agree, or make the content distinct.',
  ],
  [
    /soft 404/i,
    'The page looks empty or like an error. Give it real content, or answer with status 404 if it’s gone.',
  ],
  [
    /404/,
    'The page is missing. Restore it, redirect it to its replacement, or remove it from your sitemap.',
  ],
  [
    /40[13]/,
    'The site refused Google. If the page is public, remove the sign-in or firewall rule that blocks Googlebot.',
  ],
  [
    /4xx/i,
    'The site rejected Google’s request. Make sure that the page answers with status 200, then request indexing.',
  ],
  [
    /5xx|server error/i,
    'Your server failed when Google visited. Look in its logs around the last crawl, then request indexing.',
  ],
  [
    /removal/i,
    'Someone asked Google to hide this page. To undo that, cancel the request under Removals in Search Console.',
  ],
];

/** "Crawled - currently not indexed" becomes "Crawled, currently not indexed". */
export function formatCoverageState(coverageState: string): string {
  return coverageState.replace(/ [-–] /, ', ') || 'No reason given';
}

/** Returns advice for a page that is not indexed. */
export function getNextStep(coverageState: string): string {
  const [, nextStep = GENERAL_NEXT_STEP] =
    NEXT_STEPS.find(([pattern]) => pattern.test(coverageState)) ?? [];
  return nextStep;
}
