import { ApiError } from '@rootling/domain';
import {
  endpoints,
  errorBodySchema,
  type Endpoint,
  type EndpointName,
  type EndpointOutput,
  type EndpointRequest,
} from '@rootling/domain/contracts';
import axios from 'axios';
import { Platform } from 'react-native';
import type { LocalFile, RequestOptions } from '../services/interfaces';

const DEFAULT_TIMEOUT_MS = 20_000;

type Fields = Record<string, unknown>;

/** A browser uploads a Blob. React Native's XMLHttpRequest reads the file itself from `{ uri, name, type }`. */
async function createFilePart({ uri, mimeType }: LocalFile): Promise<Blob> {
  if (Platform.OS === 'web') return (await fetch(uri)).blob();
  return { uri, name: 'upload', type: mimeType } as unknown as Blob;
}

async function createFormData(fields: Fields, fileField: string, file: LocalFile): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append(fileField, await createFilePart(file));
  return form;
}

export async function sendRequest<Name extends EndpointName>(
  baseUrl: string,
  name: Name,
  input: EndpointRequest<Name>,
  { sessionToken, file, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<EndpointOutput<Name>> {
  const { method, path, upload, output }: Endpoint = endpoints[name];
  const url = path.replace(/:(\w+)/g, (_match, parameter: string) =>
    encodeURIComponent(String((input as Fields)[parameter])),
  );
  const fields = Object.fromEntries(Object.entries(input as Fields).filter(([field]) => !path.includes(`:${field}`)));
  const hasBody = method !== 'get' && method !== 'delete';
  const body = upload && file ? await createFormData(fields, upload.field, file) : fields;

  const response = await axios
    .request<unknown>({
      baseURL: baseUrl,
      url,
      method,
      params: hasBody ? undefined : fields,
      data: hasBody ? body : undefined,
      headers: {
        Authorization: sessionToken && `Bearer ${sessionToken}`,
        'Content-Type': upload ? 'multipart/form-data' : 'application/json',
      },
      timeout: timeoutMs,
      validateStatus: null,
    })
    .catch((error: Error) => {
      throw new ApiError('offline', error.message);
    });

  const reply = response.status === 200 ? output.safeParse(response.data) : undefined;
  if (reply?.success) return reply.data as EndpointOutput<Name>;
  const refusal = errorBodySchema.safeParse(response.data);
  if (refusal.success) throw new ApiError(refusal.data.code, refusal.data.message);
  // Anything else came from something in between, such as a Wi-Fi login page.
  throw new ApiError('offline', `The reply to ${name}, with status ${response.status}, does not match its contract`);
}
