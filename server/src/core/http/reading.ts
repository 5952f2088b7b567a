import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { inReadLane, readTogether } from '#server/core/lanes';

/** Below a few packets, compressing costs the server more than it saves the phone. */
const SMALLEST_COMPRESSED = 4_000;

/** Answers a read in its organisation's lane. A `shared` one is read, written out and compressed once for all who wait. */
export async function answerRead(
  reply: FastifyReply,
  { owner, shared }: { owner: string; shared: boolean },
  read: () => Promise<unknown>,
): Promise<FastifyReply> {
  const { url, headers } = reply.request;
  const takesGzip = /\bgzip\s*(,|$)/.test(headers['accept-encoding'] ?? '');
  const write = async (): Promise<string | Buffer> => {
    const json = reply.serialize(await read()) as string;
    return takesGzip && json.length >= SMALLEST_COMPRESSED ? gzipSync(json, { level: 1 }) : json;
  };
  const body = await (shared ? readTogether(owner, `${takesGzip} ${url}`, write) : inReadLane(owner, write));
  if (typeof body !== 'string') void reply.header('content-encoding', 'gzip');
  return reply.header('content-type', 'application/json; charset=utf-8').send(body);
}
