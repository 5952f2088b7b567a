/* global document, self */
// Runs in the browser, at the end of the app's last script. Each script has left its module in `appParts`.
const modules = {};
const downloads = {};
const addressOf = (name) => new URL(name, main).href;
const main = document.currentScript.src;

function require(name) {
  const address = addressOf(name);
  if (!modules[address]) self.appParts[address]((modules[address] = {}), require);
  return modules[address];
}

const download = (address) =>
  (downloads[address] ??= new Promise((resolve, reject) => {
    const onerror = () => {
      delete downloads[address];
      reject(new Error(`${address} did not load.`));
    };
    document.head.append(
      Object.assign(document.createElement('script'), { src: address, onload: resolve, onerror }),
    );
  }));

/** Stands in for `import()`. The names are the part's own, and then those of all that it requires. */
require.later = async (names) => {
  const missing = names.map(addressOf).filter((address) => !self.appParts[address]);
  await Promise.all(missing.map(download));
  return require(names[0]);
};

require(main);
