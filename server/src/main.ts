import {createReceiptVerifiers} from './entitlements/createReceiptVerifiers.js';
import {runCommand} from './runCommand.js';
import {readSettings} from './settings.js';
import {closeOnSignals, startServer} from './startServer.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  closeOnSignals(await startServer(settings, createReceiptVerifiers(settings)));
});
