import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

/** The app's interface, in a device page or in a frame of the two-phone page. */
export class PhoneScreen {
  constructor(readonly root: Page | FrameLocator) {}

  get messageRows(): Locator {
    return this.root.getByTestId('message-row');
  }

  getMessageRow(text: string): Locator {
    return this.messageRows.filter({ hasText: text });
  }

  /** Returns the rendered rows from top to bottom. FlashList recycles rows, so DOM order differs. */
  readMessageRows(): Promise<string[]> {
    return this.messageRows.evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.textContent),
    );
  }

  getButton(name: string): Locator {
    return this.root.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.root.getByRole('textbox', { name, exact: true });
  }

  async pressButton(name: string): Promise<void> {
    await this.getButton(name).click();
  }

  /** Resolves once the composer has accepted `text`. */
  async sendText(text: string): Promise<void> {
    await this.getField('Message').fill(text);
    await this.pressButton('Send');
    await expect(this.getField('Message')).toHaveValue('');
  }
}
