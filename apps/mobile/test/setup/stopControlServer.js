const { once } = require('node:events');

module.exports = async function stopControlServer() {
  globalThis.controlProcess.disconnect();
  await once(globalThis.controlProcess, 'exit');
};
