// A complete push relay that prints each message. Replace sendToPhone with your call to APNs or FCM.
//
//   PUSH_WEBHOOK_TOKEN=secret node push-relay.mjs [port]
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const PORT = Number(process.argv[2] ?? 9200);
const TOKEN = process.env.PUSH_WEBHOOK_TOKEN;
const IDS_REMEMBERED = 100_000;
const CHANNEL = 'price-drops';
const LIFE_SECONDS = 24 * 60 * 60;

/** The message for the phone's push service, shaped as expo-notifications reads it. */
function messageFor({ platform, title, body, data }) {
  if (platform === 'ios') return { aps: { alert: { title, body }, sound: 'default' }, body: data };
  return {
    // Without `notification`, an app in the foreground discards the message.
    notification: { title, body },
    android: {
      priority: 'high',
      ttl: `${LIFE_SECONDS}s`,
      notification: { channel_id: CHANNEL, tag: data.id },
    },
    // A tap on a closed app is given only these.
    data: { title, message: body, body: JSON.stringify(data), channelId: CHANNEL, tag: data.id },
  };
}

const apnsHeaders = ({ data }) => ({
  'apns-push-type': 'alert',
  'apns-collapse-id': data.id,
  'apns-expiration': String(Math.floor(Date.now() / 1000) + LIFE_SECONDS),
});

/** Sends the message to push.token. Gives 204, or 410 if the service calls the token dead; else throws. */
async function sendToPhone(push) {
  const headers = push.platform === 'ios' ? apnsHeaders(push) : undefined;
  console.log(JSON.stringify({ id: push.id, platform: push.platform, headers, message: messageFor(push) }));
  return 204;
}

// After a crash or a time-out the server sends a drop again, with the same id.
const sends = new Map();

function sendOnce(push) {
  if (!sends.has(push.id)) {
    const sending = sendToPhone(push);
    sends.set(push.id, sending);
    sending.catch(() => sends.delete(push.id));
    if (sends.size > IDS_REMEMBERED) sends.delete(sends.keys().next().value);
  }
  return sends.get(push.id);
}

async function statusFor(request) {
  if (TOKEN && request.headers.authorization !== `Bearer ${TOKEN}`) return 401;
  const push = await json(request).catch(() => undefined);
  if (request.method !== 'POST' || !push?.id || !push.token) return 400;
  try {
    return await sendOnce(push);
  } catch (error) {
    console.error(error);
    return 502;
  }
}

const server = createServer(async (request, response) => response.writeHead(await statusFor(request)).end());

server.listen(PORT, '127.0.0.1', () => {
  console.log(`Push relay at http://127.0.0.1:${server.address().port}`);
});
