import { connectApiClient, startTestServer } from '@tankside/dev/serverTesting';
import { MAX_FILE_BYTES, MAX_JSON_BODY_BYTES, MAX_PUSH_BODY_BYTES } from '@tankside/domain/api';
import { generateTestId, TestLab } from '@tankside/domain/testing';

const JSON_TYPE = 'application/json';
const FILE_PATH = `/files/${generateTestId()}`;

let server, http;

beforeAll(async () => {
  server = await startTestServer(new TestLab());
  ({ http } = await connectApiClient(server.url, 'admin@example.org'));
});

afterAll(() => server.stop());

function sendBody(requestLine, body, contentType = JSON_TYPE) {
  const [method, url] = requestLine.split(' ');
  return http.request({
    method,
    url,
    data: Buffer.from(body),
    headers: { 'Content-Type': contentType },
  });
}

it.each([
  ['POST /sync/push', '{"changeSets": [', 'JSON'],
  ['POST /sync/push', '', 'empty'],
  ['POST /sync/push', 'null', 'expected object'],
  ['POST /sync/push', '{"changeSets": [{"id": 1}]}', 'changeSets/0: Expected { id,'],
  ['POST /auth/login', '{"email": "a\\u0000@example.org", "password": "x"}', 'email'],
  ['POST /auth/accept-invitation', '{"code": "x", "displayName": "\\u0000"}', 'displayName'],
  ['POST /invitations', '{"email": "new@example.org", "role": "owner"}', 'role'],
])('names the fault of %s with %j', async (requestLine, body, expectedCause) => {
  expect(await sendBody(requestLine, body)).toMatchObject({
    status: 400,
    data: { code: 'invalidRequest', message: expect.stringContaining(expectedCause) },
  });
});

it.each([
  ['/files/1', 400, 'invalidRequest'],
  ['/files/%E0%A4%A', 400, 'invalidRequest'],
  ['/sync/pull?pageSize=0', 400, 'invalidRequest'],
  ['/sync/pull?since=%00', 410, 'unknownCursor'],
  ['/unknown', 404, 'notFound'],
])('answers GET %s with %i', async (path, status, code) => {
  expect(await http.get(path)).toMatchObject({ status, data: { code } });
});

it('refuses an unknown media type', async () => {
  expect(await sendBody('POST /sync/push', '<a/>', 'application/xml')).toMatchObject({
    status: 415,
    data: { code: 'unsupportedMediaType' },
  });
});

it.each([
  ['a sign-in', 'POST /auth/login', MAX_JSON_BODY_BYTES, JSON_TYPE],
  ['a push', 'POST /sync/push', MAX_PUSH_BODY_BYTES, JSON_TYPE],
  ['a file', `PUT ${FILE_PATH}`, MAX_FILE_BYTES, 'application/pdf'],
])(
  'states the limit that %s exceeds',
  async (_description, requestLine, maxByteCount, contentType) => {
    const { status, data } = await sendBody(
      requestLine,
      Buffer.alloc(maxByteCount + 1, ' '),
      contentType,
    );

    expect({ status, ...data }).toEqual({
      status: 413,
      code: 'payloadTooLarge',
      message: `The body must be at most ${maxByteCount} bytes`,
    });
  },
);

it('stores and returns a file of the largest size', async () => {
  const content = Buffer.alloc(MAX_FILE_BYTES, '%PDF-');
  await sendBody(`PUT ${FILE_PATH}`, content, 'application/pdf');

  const { data } = await http.get(FILE_PATH, { responseType: 'arraybuffer' });

  expect(content.equals(data)).toBe(true);
});

it('publishes an OpenAPI document that is generated from the schemas', async () => {
  const { data } = await http.get('/openapi.json', { headers: { Authorization: null } });

  const { schema } = data.paths['/sync/push'].post.requestBody.content[JSON_TYPE];
  expect(schema.properties.changeSets.maxItems).toBe(1000);
});
