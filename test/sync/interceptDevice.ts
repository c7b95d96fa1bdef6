import type { ConnectedDevice } from './signedInDevice';

export type OperationType = 'read' | 'write' | 'request' | 'response';

/** Runs before each operation. It can delay the operation, or fail it by rejecting. */
export type Interceptor = (type: OperationType) => Promise<void>;

/** What an operation of a killed app does. */
export function waitForever() {
  return new Promise<void>(() => undefined);
}

/** `device` for one launch, with `intercept` in front of its storage and its network. */
export function interceptDevice(
  device: ConnectedDevice,
  intercept: Interceptor,
): ConnectedDevice {
  function interceptMethods<Target extends object>(
    target: Target,
    type: OperationType,
    names: (keyof Target)[],
  ): Target {
    const methods = names.map(name => [
      name,
      async (...parameters: unknown[]) => {
        await intercept(type);
        return (target[name] as CallableFunction)(...parameters);
      },
    ]);
    return { ...target, ...Object.fromEntries(methods) };
  }

  device.network.adapter = async config => {
    await intercept('request');
    return device.server.adapter(config).finally(() => intercept('response'));
  };
  const connection = interceptMethods(
    interceptMethods(device.connection, 'read', ['runQuery']),
    'write',
    ['executeBatch'],
  );
  const { keyValueStorage, tokenStorage, fileSystem } = device.services;
  return {
    ...device,
    services: {
      ...device.services,
      openSqlConnection: async () => connection,
      keyValueStorage: interceptMethods(keyValueStorage, 'write', ['setItem']),
      tokenStorage: interceptMethods(tokenStorage, 'write', [
        'writeTokens',
        'clearTokens',
      ]),
      fileSystem: interceptMethods(fileSystem, 'write', [
        'writeBytes',
        'moveFile',
      ]),
    },
  };
}
