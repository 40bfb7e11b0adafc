import type { PropsWithChildren, ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const INSETS = { top: 50, right: 0, bottom: 24, left: 0 };

function SystemBars(): ReactElement {
  return (
    <div aria-hidden>
      <svg className="system-bar time" width="48" height="20">
        <mask id="status-time" fill="white">
          <text y="16" fontFamily="Inter-SemiBold" fontSize="16">
            9:41
          </text>
        </mask>
      </svg>
      <svg className="system-bar indicators" width="54" height="20">
        <mask id="status-indicators" fill="white">
          <rect x="0" y="12" width="3" height="4" rx="1" />
          <rect x="5" y="10" width="3" height="6" rx="1" />
          <rect x="10" y="7" width="3" height="9" rx="1" />
          <rect x="15" y="4" width="3" height="12" rx="1" />
          <rect x="26" y="4" width="24" height="12" rx="4" />
          <rect x="51" y="8" width="2" height="4" rx="1" />
        </mask>
      </svg>
      <div className="system-bar home" />
    </div>
  );
}

/** Draws a phone's status bar and home indicator, and reports their insets. */
export function FramedSafeAreaProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      {createPortal(<SystemBars />, document.body)}
    </SafeAreaFrameContext>
  );
}
