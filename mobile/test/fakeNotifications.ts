export function createFakeNotifications() {
  return {
    getPermission: jest.fn(async () => 'undetermined'),
    requestPermission: jest.fn(async () => 'granted'),
  };
}
