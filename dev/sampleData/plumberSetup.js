import starterServiceTypes from '../../src/features/onboarding/utils/starterServiceTypes.json';

/** Returns the profile and service types of a plumber who has completed onboarding. */
export function buildPlumberSetup() {
  return {
    profile: { trade: 'plumbing', businessName: 'Hale Plumbing', businessPhone: '(312) 555-0100' },
    serviceTypes: starterServiceTypes.plumbing.map((starter, index) => ({
      ...starter,
      id: `service-type-${index + 1}`,
      archived: false,
      starterKey: starter.name,
    })),
  };
}
