import { type ReactElement, useEffect, useState } from 'react';
import type { StaticPageProps } from '../../../src/platform/views';

/** The sandbox blocks the page's scripts; this component handles its links. */
export function StaticPage({
  html,
  onLinkPress,
}: StaticPageProps): ReactElement {
  const [pageDocument, setPageDocument] = useState<Document | null>(null);

  useEffect(() => {
    pageDocument?.querySelectorAll('a').forEach(link => {
      link.onclick = event => {
        event.preventDefault();
        if (link.getAttribute('href')?.startsWith('#')) {
          pageDocument.getElementById(link.hash.slice(1))?.scrollIntoView();
        } else {
          onLinkPress(link.href);
        }
      };
    });
  }, [pageDocument, onLinkPress]);

  return (
    <iframe
      className="embedded-page"
      title="Web view"
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={event => setPageDocument(event.currentTarget.contentDocument)}
    />
  );
}
