const { fork } = require('node:child_process');

module.exports = async function startControlServer() {
  const controlProcess = fork(require.resolve('../../../../dev/api/testControlServer.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.controlProcess = controlProcess;
  process.env.TEST_CONTROL_URL = await new Promise((resolve, reject) => {
    controlProcess.once('message', resolve);
    controlProcess.once('exit', (exitCode) => reject(new Error(`Test control server exited with code ${exitCode}`)));
  });
};
