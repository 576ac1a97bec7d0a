import { SERVER_TIME_HEADER } from '@guard/core/api/call';
import type { AxiosAdapter, AxiosStatic } from 'axios';
import { fakePhone, isAlive, never } from './fakePhone';

/** Puts the fake phone's radio between axios and the real server. */
export function withRadio(axios: AxiosStatic) {
  const realAdapter = axios.getAdapter(axios.defaults.adapter);
  const failure = (code: string) => new axios.AxiosError(code, code);

  const adapter: AxiosAdapter = async config => {
    const { radio, intercept, rewriteReply } = fakePhone;
    const replyOf = (status: number, data: string, headers = {}) => ({
      status,
      statusText: '',
      data,
      headers,
      config,
    });
    if (!isAlive()) {
      return never();
    }
    if (radio === 'airplane') {
      throw failure('ERR_NETWORK');
    }
    const request = {
      path: config.url ?? '',
      body: config.data && JSON.parse(config.data),
      timeout: config.timeout,
    };
    fakePhone.requests.push(request);
    if (radio === 'dead_wifi') {
      await new Promise(resolve => setTimeout(resolve, config.timeout));
      throw failure('ETIMEDOUT');
    }
    if (radio === 'portal') {
      return replyOf(200, '<html>Sign in to Mall Wi-Fi</html>');
    }
    const answer = intercept?.(request);
    if (answer) {
      const headers = { [SERVER_TIME_HEADER]: String(Date.now()) };
      return replyOf(answer.status, JSON.stringify(answer.body), headers);
    }

    // A test cannot wait out a reply that the server holds back.
    const awaited = config.params?.waitSec ? 0 : 1;
    fakePhone.inFlight += awaited;
    const reply = await realAdapter(config).finally(
      () => (fakePhone.inFlight -= awaited),
    );
    if (radio === 'replies_lost') {
      throw failure('ERR_NETWORK');
    }
    if (rewriteReply && reply.data && typeof reply.data === 'string') {
      reply.data = JSON.stringify(JSON.parse(reply.data, rewriteReply));
    }
    return isAlive() ? reply : never();
  };

  axios.defaults.adapter = adapter;
  return axios;
}
