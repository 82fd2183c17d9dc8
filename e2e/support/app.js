import {FAKE_BILLING_STORAGE_KEY} from '../../dev/fakeBilling';
import {createStorageEntries} from '../../test/fixtures/storedData';
import {createLabelPattern} from '../../test/labelPattern';

/** Opens the preview. `billing` is fake billing state; other options seed the storage. */
export const launchApp = async (page, {billing, ...storedData} = {}) => {
  const billingState = {
    entitlement: storedData.isPremium ? 'active' : 'none',
    ...billing,
  };
  await page.addInitScript(
    entries => {
      // The script also runs on a reload, which must keep what the app has stored.
      if (localStorage.length === 0) {
        entries.forEach(([key, text]) => localStorage.setItem(key, text));
      }
    },
    [
      ...createStorageEntries(storedData),
      [FAKE_BILLING_STORAGE_KEY, JSON.stringify(billingState)],
    ],
  );
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
};

export const getControl = (page, name) =>
  page.getByLabel(createLabelPattern(name)).filter({visible: true});

export const getText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

export const pressControls = async (page, ...names) => {
  for (const name of names) {
    await getControl(page, name).first().click();
  }
};

/** Records the open item for about two seconds. */
export const recordVoice = async page => {
  await pressControls(page, 'Record');
  await getText(page, /^[2-9] \/ 15 s$/).waitFor();
  await pressControls(page, 'Stop');
  await getControl(page, 'Play my recording').waitFor();
};
