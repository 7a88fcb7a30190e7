import { toUtcDay } from '@/core/time/utcDay';
import { adminFirestore } from '../admin';
import { crashScreen } from '../crash';
import { enableLock, restartWithDeviceState } from '../device';
import { removeJournalKey } from '../journalKey';
import { pressStoreControl } from '../premium';
import { clearStorageFault, simulateStalledDisk } from '../storageFaults';
import { chooseFile, openExportAndBackup, receiveSharedFile } from '../transfer';

export async function tourSettings(app, visitState) {
  await app.launchAndAccept();
  await restartWithDeviceState(app, { allowsNotifications: false });
  await app.openTab('Settings');
  await visitState('settings', 'App lock');
  await app.tap(/^Daily reminder/);
  await visitState('reminder sheet', 'It only ever says');
  await app.tap('Set reminder');
  await visitState('notifications denied', 'Notifications are turned off');
  await app.tapEach('Cancel', /^Appearance/);
  await visitState('appearance sheet', app.getByRole('radio', 'Dark'));
  await app.tapEach('Cancel', 'Disclaimers and privacy');
  await visitState('disclaimers', 'Contact us');
  for (const title of ['Privacy', 'Terms', 'Credits']) {
    await app.tap(new RegExp(`^${title}`));
    await visitState(title, app.getByRole('heading', title));
    await app.tap('Back');
  }
  await app.tap('Back');
  await tourPaywall(app, visitState);
}

async function tourPaywall(app, visitState) {
  await pressStoreControl(app, 'Store is offline', 'radio');
  await app.tap(/^Premium,/);
  await visitState('store offline', 'The store could not be reached');
  await pressStoreControl(app, 'Store works', 'radio');
  await app.tap('Retry');
  await visitState('paywall', 'Start free trial');
  await app.tap('Close');

  const quota = adminFirestore.doc(`quotas/${await app.waitForUid()}`);
  await quota.set({ day: toUtcDay(Date.now()), reflectionCount: 30 });
  await app.openTab('Confess');
  await app.askAboutNewEntry('I lied to my sister about why I missed her birthday.');
  await visitState('free limit', 'Start free trial');
  await app.tapEach('Start free trial', 'Confirm purchase', 'Ask for guidance');
  await visitState('Premium limit', 'It is all right to stop here');
  await app.tapEach('Done', 'Back');
  await app.openTab('Settings');
  await app.tap(/^Premium,/);
  await visitState('active subscription', 'Premium is active');
}

export async function tourAccount(app, visitState) {
  await app.launchAndAccept();
  await app.waitForUid();
  await tourTransfer(app, visitState);

  await app.tap('Delete account');
  await visitState('account deletion', 'On the server');
  const heldRoute = app.holdNextCall('deleteAccountData');
  await app.getByRole('textbox', 'Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await visitState('deletion progress', 'Deleting your account');
  await (await heldRoute).abort();
  await visitState('unfinished deletion', 'Deletion did not finish');
  await app.tap('Keep my journal');

  await enableLock(app);
  await app.tap(/^Lock delay/);
  await visitState('lock delay sheet', 'After 5 minutes');
  await app.restart();
  await app.tap('Refuse fingerprint');
  await visitState('lock screen', app.getButton('Unlock'));
  await restartWithDeviceState(app, { hasPasscode: false });
  await visitState('lock without a passcode', 'Turn off app lock');
  await app.tap('Turn off app lock');
  await app.getText('Nothing written yet').waitFor();

  await crashScreen(app, 'Simulated crash');
  await visitState('crash recovery', 'Something went wrong');
  await removeJournalKey(app);
  await app.restart();
  await visitState('missing key', 'key is missing');
  await app.tap('Start fresh');
  await visitState('start-fresh sheet', 'Erase the old journal?');
}

async function tourTransfer(app, visitState) {
  await openExportAndBackup(app);
  await visitState('export and backup', 'Make a backup');
  await app.tapEach('Make a backup', 'Make backup');
  await visitState('new passphrase sheet', app.page.getByRole('alert'));
  await app.getByRole('textbox', 'Passphrase').fill('green pastures');
  await app.getByRole('textbox', 'Passphrase again').fill('green pastures');
  const backup = await receiveSharedFile(app, () => app.tap('Make backup'));
  await visitState('backup made', app.getByRole('heading', /^Last backup/));
  await chooseFile(app, backup);
  await visitState('passphrase sheet', 'Open this backup');
  await app.tap('Cancel');
  await chooseFile(app, { buffer: Buffer.from('A shopping list') });
  await visitState('refused file sheet', 'This file cannot be restored');
  await app.tapEach('Close', /^Export my data/);
  await visitState('export warning sheet', 'This file is not encrypted');
  await simulateStalledDisk(app, /^select/);
  await app.tap('Export');
  await visitState('export progress', app.getByRole('progressbar', 'Preparing your export'));
  await receiveSharedFile(app, () => clearStorageFault(app));
  await app.tap('Back');
}
