import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Returns a successful response's body as transferred. `fetch` would decompress it. */
export async function getCompressedBody(url, encoding) {
  const [response] = await once(get(url, { headers: { 'Accept-Encoding': encoding } }), 'response');
  if (response.statusCode !== 200) throw new Error(`Expected 200, got ${response.statusCode}`);
  return buffer(response);
}
