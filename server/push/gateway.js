// Speaks the protocol of gorush, the gateway that passes a push on to Apple and Google.

const PUSH_PATH = '/api/push';
// Short enough for a stopping server to wait out.
const TIMEOUT_MS = 8000;
// Apple's reasons, then Google's, for a token that will never work again.
const DEAD_TOKEN =
  /unregistered|BadDeviceToken|^ExpiredToken|NotRegistered|entity was not found|not a valid FCM/i;

// The collapse id and the tag make a phone show a push once, even if it was sent twice.
const PLATFORM_FIELDS = {
  ios: (id, appId) => ({ platform: 1, topic: appId, push_type: 'alert', collapse_id: id }),
  // No `topic` here: to Google it means a broadcast.
  android: (id) => ({ platform: 2, android: { notification: { channel_id: 'default', tag: id } } }),
};

const describePush = ({ notificationId, token, platform, message }, appId) => ({
  ...PLATFORM_FIELDS[platform](notificationId, appId),
  // The answer masks tokens, so only a lone one can be told to be dead.
  tokens: [token],
  title: 'Transom',
  message: message.body,
  priority: 'high',
  sound: 'default',
  // On both platforms, expo-notifications hands the app `body` as the notification's data.
  data: { body: message },
});

/** The gateway answers 200 whatever became of the push, and lists failures in `logs`. */
function readOutcome({ counts, logs }, { token, platform }) {
  if (counts === 0) return { outcome: 'refused', reason: `${platform} is off in the gateway` };
  const failure = logs.findLast(({ type }) => type === 'failed-push');
  if (!failure) return { outcome: 'sent' };
  if (DEAD_TOKEN.test(failure.error)) return { outcome: 'deadToken' };
  // A network error quotes Apple's address, which ends in the token.
  return { outcome: 'failed', reason: failure.error.replaceAll(token, '[token]') };
}

/**
 * Null when no gateway is set. `send` gives an `outcome` (sent, deadToken, refused or failed) and,
 * for the last two, a `reason` that is fit to log.
 */
export function createGateway({ PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN, APP_ID }) {
  if (!PUSH_GATEWAY_URL) return null;
  const url = new URL(PUSH_GATEWAY_URL);
  const path = url.pathname.replace(/\/$/, '');
  url.pathname = path.endsWith(PUSH_PATH) ? path : path + PUSH_PATH;
  const headers = {
    'content-type': 'application/json',
    ...(PUSH_GATEWAY_TOKEN && { authorization: `Bearer ${PUSH_GATEWAY_TOKEN}` }),
  };

  async function send(push) {
    const body = JSON.stringify({ notifications: [describePush(push, APP_ID)] });
    try {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const reply = await fetch(url, { method: 'POST', headers, body, signal });
      const answer = await reply.text();
      if (!reply.ok) return { outcome: 'failed', reason: `HTTP ${reply.status}` };
      return readOutcome(JSON.parse(answer), push);
    } catch (error) {
      return { outcome: 'failed', reason: error.cause?.code ?? error.name };
    }
  }
  return { send };
}
