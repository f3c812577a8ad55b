import { startCampus, type TestCampus } from '../../support/campus';
import createTemplate from '../../support/databases';

// Runs the real server outside Jest, whose React Native presets can't load it. remote-campus.ts is the client.
const dropDatabases = await createTemplate();
let campus: TestCampus;

const commands = {
  async start(options) {
    campus = await startCampus({ ...options, env: { LOG_LEVEL: 'silent' } });
    return { url: campus.url, now: campus.clock.now(), appId: campus.context.campus.phoneApp.id };
  },
  runScenario: async (moduleName, exportName, ...args) =>
    (await import(`../../scenarios/${moduleName}.ts`))[exportName](campus, ...args),
  setFlag: (name, enabled) => campus.setFlag(name, enabled),
  updateProfile: (changes) => Object.assign(campus.context.campus.profile, changes),
  disconnectClients: () => campus.http.server.close().closeAllConnections(),
  close: () => campus.close(),
};

process.on('message', async ({ command, args }) => {
  try {
    process.send({ result: await commands[command](...args) });
  } catch (error) {
    process.send({ error: error.stack });
  }
});
process.on('disconnect', () => dropDatabases().then(() => process.exit()));
