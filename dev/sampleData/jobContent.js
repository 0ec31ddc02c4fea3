/** Note texts and `[pictureName, caption]` pairs for each plumbing starter type, by job key. */
export const JOB_CONTENT = {
  drain: {
    serviceTypeName: 'Drain maintenance',
    bodies: [
      'Cabled the kitchen line, heavy grease. Runs clear.',
      'Jetted the main to the street. Some scale, no breaks.',
      'Laundry standpipe was slow. Cleared lint and resealed the cleanout.',
      'Hair in the tub trap. Everything else drains well.',
    ],
    pictures: [
      ['cleanout', 'Main cleanout, north wall'],
      ['trap', 'Kitchen trap after cleaning'],
    ],
  },
  heater: {
    serviceTypeName: 'Water heater service',
    bodies: [
      'Flushed two buckets of sediment. Outlet at 120°F.',
      'Expansion tank was flat. Recharged to 60 psi.',
      'Relief valve weeping, replaced it. Venting is sound.',
      'Descaled the tankless unit and cleaned the inlet screen.',
    ],
    pictures: [
      ['heater', '50 gal gas, installed 2018'],
      ['gauge', 'Expansion tank at 60 psi'],
    ],
  },
  backflow: {
    serviceTypeName: 'Backflow test',
    bodies: [
      'Passed. Checks held at 7.2 and 2.4 psid. Report filed.',
      'First check fouled. Cleaned the seat and it passed the retest.',
      'Passed and tagged. Shutoff handle is getting stiff.',
    ],
    pictures: [
      ['backflow', 'Assembly with this year’s tag'],
      ['gauge', 'First check reading'],
    ],
  },
  sump: {
    serviceTypeName: 'Sump pump check',
    bodies: [
      'Float was catching on the pit wall. Moved the pump over.',
      'Cleared gravel from the pit. Backup battery is four years old.',
      'Pump and alarm work. Extended the discharge past the patio.',
    ],
    pictures: [['sump', 'Pit after clearing']],
  },
  inspection: {
    serviceTypeName: 'Whole-house inspection',
    bodies: [
      'Static pressure 82 psi. Quoted a reducing valve.',
      'Upstairs toilet failed the dye test. New flapper fitted.',
      'No leaks at the meter. Washer hoses are due for replacing.',
    ],
    pictures: [
      ['gauge', 'Static pressure at the hose bib'],
      ['heater', 'Water heater and venting'],
      ['trap', 'Under the kitchen sink'],
      ['cleanout', 'Stack and cleanout'],
      ['sump', 'Sump pit'],
      ['backflow', 'Irrigation backflow'],
    ],
  },
  repair: {
    serviceTypeName: 'Leak or repair call',
    bodies: [
      'Pinhole in the copper above the laundry. Cut in 2 ft of new pipe.',
      'Replaced the shower cartridge. No drip at full pressure.',
      'Frozen hose bib had split. Fitted a frost-free one.',
      'Reset the toilet on a new wax ring.',
    ],
    pictures: [
      ['trap', 'Finished repair'],
      ['gauge', 'Holding pressure'],
    ],
  },
};
