import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import type { SimulatedPhone } from '../../dev/phone/simulatedPhone';

type Controls = SimulatedPhone['controls'];

/** Operates the app as a person would. Covered screens stay in the DOM, so locators match visible elements only. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A row is a button whose name is all of its text, so match one with a RegExp. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  getTab(name: string) {
    return this.page.getByRole('tab', { name: new RegExp(`^(Unread: .+, )?${name}`) });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.getTab(name).click();
  }

  async selectFilter(label: string, option: string) {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.page.getByRole('radio', { name: option, exact: true }).click();
    await expect(this.getButton(`${label}: ${option}`)).toBeVisible();
  }

  async goBack() {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  /** Waits for pending database writes first: the SQLite worker answers its calls in order. */
  async relaunch() {
    await this.page.evaluate(
      'window.phone.ports.databases.openInMemory().then((database) => database.close())',
    );
    await this.page.reload();
  }

  async signIn(person: { email: string; password: string }) {
    await this.getField('E-mail').fill(person.email);
    await this.getField('Password').fill(person.password);
    await this.pressButton('Sign in');
    await expect(this.getTab('Overview')).toBeVisible();
  }

  /** Starts from any tab. */
  async openMoreItem(title: string) {
    await this.openTab('More');
    await this.pressButton(title);
  }

  /** Starts from any tab, and ends at Security. */
  async enableLock() {
    await this.openMoreItem('Security');
    await this.getField('App lock').click();
    await expect.poll(async () => (await this.getPhoneState()).secureItems['key.open']).toBeUndefined();
  }

  /** Opens a record through its `handrail://` link, from any screen. */
  async openRecord(type: string, id: string) {
    await this.controlPhone('openIncomingLink', `handrail://${type}/${id}`);
  }

  async controlPhone<Name extends keyof Controls>(name: Name, ...parameters: Parameters<Controls[Name]>) {
    await this.page.evaluate(`window.phone.controls.${name}(...${JSON.stringify(parameters)})`);
  }

  getPhoneState(): Promise<ReturnType<SimulatedPhone['getState']>> {
    return this.page.evaluate('JSON.parse(JSON.stringify(window.phone.getState()))');
  }

  /** Checks the current screen with axe in light and dark, and for horizontal overflow at 320 points. */
  async expectAccessible() {
    const viewport = this.page.viewportSize()!;
    await this.page.setViewportSize({ width: 320, height: 568 });
    if (!(await this.page.evaluate('"axe" in window'))) await this.page.evaluate(axe.source);
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.evaluate('new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))');
      await expect.poll(() => this.listViolations(), { message: `axe, ${colorScheme}` }).toEqual([]);
    }
    expect(await this.page.evaluate('document.documentElement.scrollWidth')).toBe(320);
    await this.page.setViewportSize(viewport);
  }

  private async listViolations() {
    const { violations } = await this.page.evaluate<axe.AxeResults>(
      `axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] })`,
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }
}
