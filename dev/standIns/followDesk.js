const POLL_EVERY_MS = 700;

/** Calls `onEvent` with each code and push that reaches the desk from now on. Returns a function that stops it. */
export function followDesk(deskUrl, onEvent) {
  let following = true;

  async function poll(seen) {
    const news = await fetch(`${deskUrl}/${seen}`).then(
      (reply) => reply.json(),
      () => ({ seen, events: [] }),
    );
    if (!following) return;
    news.events.forEach(onEvent);
    setTimeout(() => poll(news.seen), POLL_EVERY_MS);
  }
  poll(Infinity);
  return () => void (following = false);
}
