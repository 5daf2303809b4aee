/** Calls `listen` with `port`, and again with 0, which selects a free port, when `port` is taken. */
export function listenOnPreferredPort<Result>(
  port: number,
  listen: (port: number) => Promise<Result>,
): Promise<Result> {
  return listen(port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return listen(0);
  });
}
