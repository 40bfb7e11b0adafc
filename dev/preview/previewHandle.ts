import { type AppRuntime, createAppRuntime } from '../../src/appRuntime';
import type { AuthorizationCode } from '../../src/platform/SystemBrowser';
import { propertyRepository } from '../../src/repositories/propertyRepository';
import { connectAccount } from '../../src/repositories/signInRepository';
import { propertyActivated } from '../../src/store/settingsSlice';
import type { PropertyRef } from '../../src/types';
import type { ServiceUrls } from '../serviceUrls';
import {
  createPreviewDependencies,
  type PreviewDependencies,
} from './previewDependencies';

/** What the control panel and Playwright use to operate the running app. */
export interface PreviewHandle {
  urls: ServiceUrls;
  standIns: PreviewDependencies;
  runtime: AppRuntime;
  /** Resolves when the stored state has loaded and all changes are saved. */
  waitForStorage(): Promise<void>;
  /** Connects an account without the consent page. */
  signIn(authorization: AuthorizationCode): Promise<void>;
  openProperty(property: PropertyRef): Promise<void>;
}

declare global {
  interface Window {
    /** Set before the load event of the window that runs the app. */
    preview: Promise<PreviewHandle>;
  }
}

export function createPreviewHandle(urls: ServiceUrls): PreviewHandle {
  const standIns = createPreviewDependencies(urls);
  const runtime = createAppRuntime(standIns);
  return {
    urls,
    standIns,
    runtime,
    waitForStorage: () => runtime.runTask(() => Promise.resolve()),
    signIn(authorization) {
      standIns.browser.queuedAuthorizations.push(authorization);
      return runtime.runTask(connectAccount());
    },
    openProperty: property =>
      runtime.runTask(async dispatch => {
        await dispatch(
          propertyRepository.endpoints.refreshProperties.initiate(
            { accountId: property.accountId },
            { subscribe: false },
          ),
        ).unwrap();
        dispatch(propertyActivated(property));
      }),
  };
}
