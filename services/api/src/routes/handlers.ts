import type { EndpointInput, EndpointName, EndpointOutput, endpoints } from '@rootling/domain/contracts';

export interface Caller {
  /** The network address, for rate limits. */
  address: string;
  /** On a public endpoint this is unchecked, and empty for a guest. */
  sessionToken: string;
}

export interface SignedInCaller extends Caller {
  uid: string;
}

export type Handler<Name extends EndpointName> = (
  input: EndpointInput<Name>,
  caller: (typeof endpoints)[Name] extends { access: string } ? Caller : SignedInCaller,
  file: (typeof endpoints)[Name] extends { upload: object } ? Buffer : undefined,
) => Promise<EndpointOutput<Name>>;

export type Handlers<Name extends EndpointName = EndpointName> = { [N in Name]: Handler<N> };
