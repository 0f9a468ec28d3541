import type { PushGateway } from '../src/modules/alerts/pushGateway.ts';

export interface FakePushGateway extends PushGateway {
  tokens: { memberId: string; token: string }[];
  sends: { memberId: string; title: string; body: string; data: Record<string, string> }[];
}

export function createFakePushGateway(): FakePushGateway {
  const gateway: FakePushGateway = {
    tokens: [],
    sends: [],
    registerToken: (memberId, token) => {
      gateway.tokens.push({ memberId, token });
      return Promise.resolve();
    },
    send: (memberId, title, body, data) => {
      gateway.sends.push({ memberId, title, body, data });
      return Promise.resolve();
    },
  };
  return gateway;
}
