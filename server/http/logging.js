/**
 * Logs name routes and kinds of failure only. Addresses hold search words, and the messages of
 * database and mail errors quote the values they failed on.
 */
export const logSerializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    responseCode: error.responseCode,
    constraint: error.constraint,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => /^ +at .*:\d+:\d+\)?$/.test(line))
      .join('\n'),
  }),
};
