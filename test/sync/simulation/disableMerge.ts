import type { ConnectedDevice } from '../signedInDevice';

/**
 * Reduces the device to plain last write wins. Before a pulled page reaches the app, each
 * conflict is settled in its database, so the app sees none and merges nothing: an older
 * unsent row is marked synced, and a later one gets the pulled record as its base.
 */
export function disableMerge({ network, sqlite }: ConnectedDevice) {
  const sendRequest = network.adapter;
  network.adapter = async config => {
    const response = await sendRequest(config);
    if (config.url === '/sync/pull') {
      const { collection } = JSON.parse(config.data);
      sqlite.run(
        `UPDATE ${collection} SET baseRecord = value,
           syncState = iif(updatedAt < value ->> 'updatedAt', 'synced', syncState)
         FROM json_each(?, '$.records')
         WHERE ${collection}.id = value ->> 'id' AND syncedAt IS NULL`,
        [response.data],
      );
    }
    return response;
  };
}
