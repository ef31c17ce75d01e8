import { ERROR_STATUSES, LANGUAGES, ORIGIN_LANGUAGES } from '@rootling/domain';
import { clientMessageSchema, endpoints, serverMessageSchema, type Endpoint } from '@rootling/domain/contracts';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const ACCESS_LABELS = { public: 'Open to guests.', admin: 'Needs `ADMIN_TOKEN`.', learner: 'Needs a session.' };
const ENUM_NAMES = new Map([
  [LANGUAGES.join(), 'Language'],
  [ORIGIN_LANGUAGES.join(), 'OriginLanguage'],
]);

const INTRODUCTION = `# API and socket

\`npm run docs:api\` generates this page from the contracts in \`packages/domain/src/contracts\`, which also hold each field's limits.

Requests and replies are JSON. A session token or \`ADMIN_TOKEN\` goes in the header \`Authorization: Bearer <token>\`. Times are milliseconds since the Unix epoch. An input field named in the path is given there; the rest go in the query for GET and DELETE, and otherwise in the body.`;

const SOCKET_INTRODUCTION = `## Battle socket

Connect a WebSocket to \`/battle\` on the API's port, with the bearer header or with the subprotocols \`rootling.v1\` and \`bearer.<token>\`. An account has one socket: a newer one closes the older with code 4000. A message over 1 kB closes the socket with 1009, and more than 20 messages in 2.5 s with 1008.`;

function formatLiterals(values: readonly unknown[]): string {
  return values.map((value) => JSON.stringify(value)).join(' | ');
}

/** Formats a JSON Schema as a TypeScript type. */
function formatType(schema: JsonSchema): string {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (schema.$ref) return schema.$ref.replace('#/$defs/', '');
  if (alternatives) return alternatives.map(formatType).join(alternatives.length > 2 ? '\n  | ' : ' | ');
  if (schema.const !== undefined) return formatLiterals([schema.const]);
  if (schema.enum) return ENUM_NAMES.get(schema.enum.join()) ?? formatLiterals(schema.enum);
  if (schema.type === 'array') return `Array<${formatType(schema.items as JsonSchema)}>`;
  if (schema.type !== 'object') return [schema.type ?? schema.description ?? 'unknown'].flat().join(' | ');

  const properties = Object.entries(schema.properties ?? {});
  if (properties.map(([name]) => name).join() === LANGUAGES.join()) return 'Record<Language, string>';
  const fields = properties.map(
    ([name, property]) => `${name}${schema.required?.includes(name) ? '' : '?'}: ${formatType(property as JsonSchema)}`,
  );
  return fields.length > 0 ? `{ ${fields.join('; ')} }` : '{}';
}

export function renderApiReference(): string {
  const definitions: Record<string, JsonSchema> = {};

  function formatSchema(schema: z.ZodType, io: 'input' | 'output'): string {
    // Wrapping the schema makes a named one come out as a reference.
    const { items, $defs } = z.toJSONSchema(z.array(schema), { io });
    Object.assign(definitions, $defs);
    return formatType(items as JsonSchema);
  }

  function renderEndpoint({ method, path, summary, access, input, output, upload, replyType }: Endpoint): string {
    const uploadNote = upload
      ? ` Multipart, with the file in \`${upload.field}\` (at most ${upload.maxBytes / 2 ** 20} MB).`
      : '';
    return [
      `### ${method.toUpperCase()} ${path}`,
      `${summary} ${ACCESS_LABELS[access ?? 'learner']}${uploadNote}`,
      `- Input: \`${formatSchema(input, 'input')}\`\n- Reply: \`${replyType ?? formatSchema(output, 'output')}\``,
    ].join('\n\n');
  }

  function renderMessages(messages: readonly z.ZodType[]): string {
    return messages.map((message) => `- \`${formatSchema(message, 'output')}\` ${message.description}`).join('\n');
  }

  const sections = [
    INTRODUCTION,
    '## Errors',
    `A refusal is \`{ code, message }\`, where the message names the cause. Codes and statuses: ${Object.entries(
      ERROR_STATUSES,
    )
      .map(([code, status]) => `\`${code}\` ${status}`)
      .join(', ')}.`,
    '## Endpoints',
    ...Object.values<Endpoint>(endpoints).map(renderEndpoint),
    SOCKET_INTRODUCTION,
    '### From the client',
    renderMessages(clientMessageSchema.options),
    '### From the server',
    renderMessages(serverMessageSchema.options),
    '## Types',
  ];
  const types = [
    ...[...ENUM_NAMES].map(([values, name]) => `type ${name} = ${formatLiterals(values.split(','))}`),
    ...Object.entries(definitions).map(([name, schema]) => `type ${name} = ${formatType(schema)}`),
  ];
  return `${sections.join('\n\n')}\n\n\`\`\`ts\n${types.join('\n\n')}\n\`\`\`\n`;
}
