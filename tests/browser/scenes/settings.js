/** Opens Settings, presses each of `buttonNames` in turn and waits for `expectedText`. */
const createSettingsScene = (name, buttonNames, expectedText) => ({
  name,
  async run(page, { openTab, press, waitForText }) {
    await openTab('Settings');
    for (const buttonName of buttonNames) {
      await press(buttonName);
    }
    await waitForText(expectedText);
  },
});

export const scenes = [
  {
    name: 'onboarding-trade',
    scenario: 'first-launch',
    run: (page, { press }) => press('Plumbing', 'radio'),
  },
  {
    name: 'onboarding-scheduling',
    scenario: 'first-launch',
    async run(page, { press, waitForText }) {
      await press('Plumbing', 'radio');
      await press('Continue');
      await waitForText('Reminder time');
    },
  },
  createSettingsScene('tab', [], 'Your work'),
  createSettingsScene('profession-setup', ['Profession setup'], 'Save setup'),
  createSettingsScene('reminder-time', ['Profession setup', 'Reminder time'], 'Done'),
  createSettingsScene('privacy', ['Privacy'], 'Opt out of analytics'),
  createSettingsScene(
    'service-types-archive',
    ['Service types', 'Archive Backflow test'],
    'Its follow-ups',
  ),
  createSettingsScene(
    'service-types',
    ['Service types', 'Archive Backflow test', 'Archive service type'],
    'Archived',
  ),
  createSettingsScene('service-type-form', ['Service types', 'Drain maintenance'], 'Checklist'),
  createSettingsScene(
    'service-type-step-menu',
    ['Service types', 'Drain maintenance', 'Move or remove step 2'],
    'Move up',
  ),
  createSettingsScene(
    'service-type-error',
    ['Service types', 'New service type', 'Save service type'],
    'Enter a name',
  ),
];
