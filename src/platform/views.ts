import type { ComponentType } from 'react';

export interface GradientFillProps {
  /** Opaque colours, from the top left corner to the bottom right. */
  colors: [string, string];
}

export interface StaticPageProps {
  /** A complete HTML document. It runs no scripts and loads nothing. */
  html: string;
  onLinkPress: (url: string) => void;
}

export interface PlatformViews {
  /** Fills its parent, behind the parent's other children. */
  GradientFill: ComponentType<GradientFillProps>;
  StaticPage: ComponentType<StaticPageProps>;
}
