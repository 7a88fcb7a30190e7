import { expect } from '@playwright/test';
import path from 'node:path';
import { WEB_EXPORT_DIRECTORY } from '@/scripts/support/paths';

/** Drives one installation through the roles and names that a user perceives. */
export class AppDriver {
  uncaughtErrors = [];
  consoleMessages = [];
  /** 'pointer' or 'keyboard'. */
  inputDevice = 'pointer';

  constructor(page, url) {
    this.page = page;
    this.url = url;
    page.on('pageerror', (error) => this.uncaughtErrors.push(error.stack));
    page.on('console', (message) => this.consoleMessages.push(message.text()));
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Matches only what is visible: screens lower in the stack stay in the DOM. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getEntryCards() {
    return this.page.getByTestId('entry-card').filter({ visible: true });
  }

  getReflection() {
    return this.page.getByTestId('reflection');
  }

  activateControl(role, name) {
    const control = this.page.getByRole(role, { name, exact: true, disabled: false });
    return this.inputDevice === 'keyboard' ? control.press('Enter') : control.click();
  }

  tap(name) {
    return this.activateControl('button', name);
  }

  async tapEach(...names) {
    for (const name of names) await this.tap(name);
  }

  openTab(name) {
    return this.activateControl('tab', name);
  }

  async launch() {
    await this.page.goto(this.url);
  }

  async launchAndAccept() {
    await this.launch();
    await this.tap('I understand and accept');
    await expect(this.getByRole('heading', 'Confess')).toBeVisible();
  }

  async restart() {
    await this.page.reload();
  }

  async typeNewEntry(text) {
    await this.tap('New');
    await this.getByRole('textbox', 'Your entry').fill(text);
  }

  async saveNewEntry(text) {
    await this.typeNewEntry(text);
    await this.tap('Save');
    await expect(this.page.getByLabel('Your entry', { exact: true })).toBeHidden();
  }

  async askAboutNewEntry(text) {
    await this.typeNewEntry(text);
    await this.tap('Save & ask for guidance');
  }

  /** Cuts the network. The app's own files stay available, as they are on a phone. */
  async goOffline() {
    await this.page.context().route(`${this.url}/**`, (route) => {
      const filePath = decodeURIComponent(new URL(route.request().url()).pathname);
      return route.fulfill({
        path: path.join(WEB_EXPORT_DIRECTORY, filePath.replace(/\/$/, '/index.html')),
      });
    });
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /** `appState` is 'background' or 'active'. */
  async setAppState(appState) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden'
    );
  }

  /** Returns a list that receives the body of each later request to the callable. */
  recordCalls(functionName) {
    const bodies = [];
    this.page.on('request', (request) => {
      const isCall = request.method() === 'POST' && request.url().endsWith(`/${functionName}`);
      if (isCall) bodies.push(request.postDataJSON().data);
    });
    return bodies;
  }

  /** Resolves to the route of the next request to the callable, which waits until it is handled. */
  holdNextCall(functionName) {
    return new Promise((resolve) => this.page.route(`**/${functionName}`, resolve, { times: 1 }));
  }

  /** AsyncStorage is localStorage in a browser. */
  dumpAsyncStorage() {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }

  readUid() {
    return this.page.evaluate(() => {
      const key = Object.keys(localStorage).find((name) => name.startsWith('firebase:authUser'));
      return key ? JSON.parse(localStorage[key]).uid : null;
    });
  }

  async waitForUid() {
    await expect.poll(() => this.readUid()).not.toBeNull();
    return this.readUid();
  }
}
