import type { FastifyInstance, InjectOptions } from 'fastify';
import type { AppProcess } from '../system/appProcess';
import { answer, EMITTER, ignore } from './stubs';

type Method = InjectOptions['method'];

interface Request {
  method: Method;
  url: string;
  headers: Record<string, string>;
  data: { string?: string };
}

/** A release refuses plain HTTP. Requests go straight into the server, with no socket. */
const SERVER_URL = 'https://attendance.example';

export function networkModules(
  app: AppProcess,
  server: Pick<FastifyInstance, 'inject'>,
) {
  let lastId = 0;

  async function exchange(id: number, { data, ...request }: Request) {
    const reply = await server.inject({ ...request, payload: data.string });
    const { statusCode, headers, body } = reply;
    app.emit('didReceiveNetworkResponse', [id, statusCode, headers]);
    app.emit('didReceiveNetworkData', [id, body]);
    app.emit('didCompleteNetworkResponse', [id, null]);
  }

  const sendRequest = {
    android: (
      method: Method,
      url: string,
      id: number,
      headers: [string, string][],
      data: Request['data'],
    ) =>
      app.waitFor(
        exchange(id, {
          method,
          url,
          headers: Object.fromEntries(headers),
          data,
        }),
      ),
    ios({ method, url, headers, data }: Request, onSent: (id: number) => void) {
      onSent(++lastId);
      app.waitFor(exchange(lastId, { method, url, headers, data }));
    },
  }[app.device.platform];

  return {
    Networking: { ...EMITTER, sendRequest, abortRequest: ignore },
    RNCConfigModule: { getConfig: () => ({ config: { SERVER_URL } }) },
    RNCNetInfo: {
      ...EMITTER,
      configure: ignore,
      getCurrentState: answer({ type: 'cellular', isConnected: true }),
    },
  };
}
