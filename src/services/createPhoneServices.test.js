import { createUnopenedTestServices } from '../../tests/support/testServices';
import { createPhoneServices } from './createPhoneServices';

// These throw on import without their native code.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-sqlite', () => ({}));

const listMethodPaths = services =>
  Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service ?? {})
      .filter(key => typeof service[key] === 'function')
      .map(key => `${serviceName}.${key}`),
  );

test('provides every service that the tests run on', () => {
  const expectedNames = Object.keys(createUnopenedTestServices());

  expect(Object.keys(createPhoneServices())).toEqual(expect.arrayContaining(expectedNames));
});

test('has no method that the Node stand-ins lack', () => {
  // The camera and the date picker are React components, which renderApp adds.
  const { camera, datePicker, ...phoneServices } = createPhoneServices();

  expect(listMethodPaths(createUnopenedTestServices())).toEqual(
    expect.arrayContaining(listMethodPaths(phoneServices)),
  );
});
