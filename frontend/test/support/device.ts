function memoryStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    clear: async () => items.clear(),
  };
}

/** What stands behind `libs/device` in tests. */
export const device = {
  secrets: memoryStore(),
  database: memoryStore(),
  settings: memoryStore(),
  connected: true,
  launchLink: null as string | null,
  locate: jest.fn(),
  pick: jest.fn(),
};

export function resetDevice() {
  for (const store of [device.secrets, device.database, device.settings]) store.items.clear();
  Object.assign(device, { connected: true, launchLink: null });
  device.locate.mockReset().mockResolvedValue('denied');
  device.pick.mockReset().mockResolvedValue([]);
}
