/** Every field holds HTML. */
export interface VerificationMethod {
  name: string;
  summary: string;
  steps: string[];
}

export const VERIFICATION_METHODS: VerificationMethod[] = [
  {
    name: 'DNS record',
    summary: 'The only way to verify a whole domain',
    steps: [
      'Copy the TXT record that Search Console shows. It starts with <code>google-site-verification=</code>',
      'Open the DNS settings at your domain provider and add it as a TXT record, with <code>@</code> as the host.',
      'Choose Verify. A new record can take up to three days to reach Google, so try again later if it fails.',
    ],
  },
  {
    name: 'HTML tag',
    summary: 'Easiest with WordPress, Wix or Shopify',
    steps: [
      'Copy the <code>&lt;meta&gt;</code> tag that Search Console shows.',
      'Paste it into the <code>&lt;head&gt;</code> of your home page. Most site builders and SEO plugins have a field for it.',
      'Publish the page, then choose Verify.',
    ],
  },
  {
    name: 'HTML file',
    summary: 'If you can upload files to your site',
    steps: [
      'Download the verification file from Search Console.',
      'Upload it, unchanged, to the top folder of your site.',
      'Check that it opens without signing in, then choose Verify.',
    ],
  },
  {
    name: 'Google Analytics',
    summary: 'If your site already uses it',
    steps: [
      'Use a Google account that can edit the site’s Analytics property.',
      'Check that the Google tag is in the <code>&lt;head&gt;</code> of your home page.',
      'Pick Google Analytics in Search Console, then choose Verify.',
    ],
  },
  {
    name: 'Google Tag Manager',
    summary: 'If your site already has a container',
    steps: [
      'Use a Google account that can publish the container.',
      'Check that its <code>&lt;noscript&gt;</code> part comes right after the opening <code>&lt;body&gt;</code> tag.',
      'Pick Google Tag Manager in Search Console, then choose Verify.',
    ],
  },
  {
    name: 'Blogger or Google Sites',
    summary: 'Usually verified for you',
    steps: [
      'Add the site with the Google account that manages it.',
      'If it isn’t verified at once, use one of the methods above.',
    ],
  },
  {
    name: 'Someone else’s site',
    summary: 'Ask an owner to add you instead',
    steps: [
      'The owner opens Settings, then Users and permissions, in Search Console.',
      'They add your Google account. Restricted is enough to read reports; Full also lets you manage sitemaps.',
    ],
  },
];
