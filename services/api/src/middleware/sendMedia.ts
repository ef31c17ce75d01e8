import type { Request, Response } from 'express';

/** Honours a Range header, without which iOS does not play a file. */
export function sendMedia(request: Request, response: Response, mediaType: string, content: Uint8Array): void {
  response.type(mediaType).set({ 'Cache-Control': 'public, max-age=86400', 'Accept-Ranges': 'bytes' });
  const ranges = request.range(content.length);
  const range = typeof ranges === 'object' ? ranges[0] : undefined;
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${content.length}`);
  response.send(range ? content.subarray(range.start, range.end + 1) : content);
}
