// The app logs failures instead of throwing them. A test that expects a log
// takes it with `takeLoggedErrors`; any other log fails the test.
const loggedErrors = [];

export function takeLoggedErrors() {
  return loggedErrors.splice(0);
}

beforeEach(() => {
  // Warnings report failures that are retried.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => loggedErrors.push(parts.join(' ')));
});

afterEach(() => {
  expect(takeLoggedErrors()).toEqual([]);
});
