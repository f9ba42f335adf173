export function createFakeScreenReader() {
  const screenReader = {
    isEnabled: false,
    announceMessage: jest.fn(),
    moveFocus: jest.fn(),
    subscribe(listener: (isEnabled: boolean) => void) {
      listener(screenReader.isEnabled);
      return () => {};
    },
  };
  return screenReader;
}
