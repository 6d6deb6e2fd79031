import { request } from 'undici';
import type { CallbackRequest } from './wordings';

export async function callBack(
  url: string,
  { query, type, body }: CallbackRequest
): Promise<void> {
  const answer = await request(url, {
    method: body ? 'POST' : 'GET',
    query,
    headers: { 'content-type': type },
    body,
  });
  await answer.body.dump();
  if (answer.statusCode !== 200) {
    throw new Error(`The callback got ${answer.statusCode}`);
  }
}
