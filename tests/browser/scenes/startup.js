export const scenes = [
  {
    name: 'damaged-database',
    scenario: 'damaged',
    run: (page, { waitForText }) => waitForText('Couldn’t open your records'),
  },
];
