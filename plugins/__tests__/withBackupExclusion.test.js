import withBackupExclusion from '../withBackupExclusion';

const APP_DELEGATE = `  ) -> Bool {
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
  }`;

const applyPlugin = async contents => {
  const {mods} = withBackupExclusion({});
  const {modResults} = await mods.ios.appDelegate({
    modRequest: {},
    modResults: {contents},
  });
  return modResults.contents;
};

test('sets isExcludedFromBackup before the launch method returns', async () => {
  expect(await applyPlugin(APP_DELEGATE)).toMatch(
    /Bool \{.*isExcludedFromBackup = true.*return super/s,
  );
});

test('a second prebuild changes nothing', async () => {
  const contents = await applyPlugin(APP_DELEGATE);
  expect(await applyPlugin(contents)).toBe(contents);
});

test('fails when AppDelegate has no launch method', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow(
    'Failed to match',
  );
});
