import { ApiError } from '@rootling/domain';
import { formatIssues, type Endpoint } from '@rootling/domain/contracts';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';

const JSON_PARSERS = {
  public: express.json({ limit: '32kb' }),
  learner: express.json({ limit: '2mb' }),
  admin: express.json({ limit: '8mb' }),
};

function selectBodyParser({ upload, access }: Endpoint): RequestHandler {
  if (!upload) return JSON_PARSERS[access ?? 'learner'];
  return multer({ limits: { fileSize: upload.maxBytes, files: 1, fields: 10, fieldSize: 1024 } }).single(upload.field);
}

/** Every failure to parse a body is the client's, whichever parser reports it. */
function convertBodyError(error: Error, { upload }: Endpoint): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('too_large', `${upload?.field} is larger than ${upload?.maxBytes} bytes`);
  }
  if ('limit' in error)
    return new ApiError('too_large', `The request body is larger than ${String(error.limit)} bytes`);
  return new ApiError(
    'invalid_input',
    `The request body is not valid ${upload ? 'multipart form data' : 'JSON'}: ${error.message}`,
  );
}

/** Parses the body, and returns the endpoint's validated input. An uploaded file is left in `request.file`. */
export async function readInput(endpoint: Endpoint, request: Request, response: Response): Promise<unknown> {
  const hasBody = endpoint.method !== 'get' && endpoint.method !== 'delete';
  if (hasBody) {
    const error = await new Promise<unknown>((resolve) => void selectBodyParser(endpoint)(request, response, resolve));
    if (error instanceof Error) throw convertBodyError(error, endpoint);
  }
  if (endpoint.upload && !request.file)
    throw new ApiError('invalid_input', `The multipart file field "${endpoint.upload.field}" is missing`);

  const result = endpoint.input.safeParse({
    ...(hasBody ? (request.body as object) : request.query),
    ...request.params,
  });
  if (!result.success) throw new ApiError('invalid_input', formatIssues(result.error));
  return result.data;
}
