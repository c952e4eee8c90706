/** Each kind's push text. It shows on a locked phone, so it names no child; the feed does. */
export const PUSH_TEXT = {
  request: 'A consultation request is waiting for you.',
  reminder: 'A teacher sent a reminder about a consultation request.',
  approval: 'A consultation request was approved.',
  decline: 'A consultation request was declined.',
  enrollment: 'A coach enrolled a child in behavior consultation.',
  visit: 'A consultation visit was scheduled.',
  recommendation: 'A coach shared a recommendation.',
  absence: 'An absence was recorded.',
  validation: 'New assessment results are in.',
  comment: 'There is a new comment for you.',
  note: 'A colleague shared a note with you.',
};
