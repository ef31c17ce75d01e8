import type { z } from 'zod';
import { accountEndpoints } from './account';
import { adminEndpoints } from './admin';
import { rankingEndpoints } from './battle';
import { catalogueEndpoints } from './catalogue';
import { practiceEndpoints } from './practice';
import { syncEndpoints } from './sync';

/** The whole REST interface. The server's routes, the app's client and the API reference all derive from it. */
export const endpoints = {
  ...catalogueEndpoints,
  ...accountEndpoints,
  ...syncEndpoints,
  ...rankingEndpoints,
  ...practiceEndpoints,
  ...adminEndpoints,
};

export type EndpointName = keyof typeof endpoints;
/** What a client sends. */
export type EndpointRequest<Name extends EndpointName> = z.input<(typeof endpoints)[Name]['input']>;
/** What a handler receives, after validation. */
export type EndpointInput<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['input']>;
export type EndpointOutput<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['output']>;
