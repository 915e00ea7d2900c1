import {http} from './http';

export async function putPushToken(token: string, platform: string) {
  await http.put('/account/push-token', {token, platform});
}

export async function deletePushToken(token: string) {
  // Sign-out waits for this.
  await http.delete('/account/push-token', {data: {token}, timeout: 3000});
}
