import type { FrameLocator, JSHandle, Page } from '@playwright/test';
import type { AccountControl } from '../../dev/fake-google/controlClient';
import type { PreviewHandle } from '../../dev/preview/previewHandle';
import { TEST_SITES } from '../../dev/testLogins';
import type { Plan } from '../../src/services/entitlement';

interface SignInOptions {
  /** The property to open. With null, none is opened. */
  siteUrl?: string | null;
  plan?: Plan;
  access?: 'read' | 'write';
}

/** Operates the phone around the app. Tests operate its screens through `page`. */
export class AppDriver {
  readonly consentPage: FrameLocator;

  constructor(private readonly page: Page) {
    this.consentPage = page.getByTitle('Consent page').contentFrame();
  }

  private getHandle(): Promise<JSHandle<PreviewHandle>> {
    return this.page.evaluateHandle(() => window.preview);
  }

  /** Runs `callback` in the browser, so it can use only its parameters. */
  async evaluate<Result, Argument = undefined>(
    callback: (
      preview: PreviewHandle,
      argument: Argument,
    ) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const handle = await this.getHandle();
    return handle.evaluate(callback as never, argument);
  }

  async open(): Promise<void> {
    await this.page.goto('/?framed');
    await this.evaluate(preview => preview.waitForStorage());
  }

  /** Restarts the app with its stored data, also while offline. */
  async reopen(): Promise<void> {
    await this.evaluate(preview => preview.waitForStorage());
    await this.open();
  }

  /** Connects `account` through the server, without the consent page. */
  async signIn(
    account: AccountControl,
    { siteUrl = TEST_SITES.blog, plan, access }: SignInOptions = {},
  ): Promise<void> {
    if (this.page.url() === 'about:blank') {
      await this.open();
    }
    if (plan) {
      await this.setPlan(plan);
    }
    await this.evaluate(
      (preview, authorization) => preview.signIn(authorization),
      await account.issueAuthorizationCode({ access }),
    );
    if (siteUrl !== null) {
      await this.openProperty(account, siteUrl);
    }
  }

  openProperty(account: AccountControl, siteUrl: string): Promise<void> {
    return this.evaluate(
      (preview, property) => preview.openProperty(property),
      {
        accountId: account.id,
        siteUrl,
      },
    );
  }

  async approveConsent(account: AccountControl): Promise<void> {
    await this.consentPage.getByRole('radio', { name: account.email }).check();
    await this.consentPage.getByRole('button', { name: 'Allow' }).click();
  }

  async declineConsent(): Promise<void> {
    await this.consentPage.getByRole('button', { name: 'Cancel' }).click();
  }

  /** Null is the free tier. */
  setPlan(plan: Plan | null): Promise<void> {
    return this.evaluate(
      ({ standIns }, value) => standIns.billing.plan.setValue(value),
      plan,
    );
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.evaluate(
      ({ standIns }, value) => standIns.network.isAirplaneMode.setValue(value),
      isOffline,
    );
  }
}
