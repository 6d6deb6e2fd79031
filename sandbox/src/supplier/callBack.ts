import { request } from 'undici';
import type { CallbackRequest } from './telling';

export async function callBack(
  url: string,
  { query, type, body, headers }: CallbackRequest
): Promise<void> {
  const answer = await request(url, {
    method: body ? 'POST' : 'GET',
    query,
    headers: { 'content-type': type, ...headers },
    body,
  });
  await answer.body.dump();
  if (answer.statusCode !== 200) {
    throw new Error(`The callback got ${answer.statusCode}`);
  }
}
